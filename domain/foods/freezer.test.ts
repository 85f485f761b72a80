import { getFreezerAdvice } from ".";

describe("getFreezerAdvice", () => {
  it.each([
    ["Broccoli", "produce", /Boil for 2 minutes/],
    ["Strawberries", "produce", /tray/],
    ["Cheddar", "dairy", /Grate/],
    ["Eggs", "dairy", /Never freeze eggs in the shell/],
    ["Opened tin of tomatoes", "other", /Never freeze it in the tin/],
    ["Picanha", "meat", /portions/],
  ])("says how to prepare %j", (name, category, expected) => {
    expect(getFreezerAdvice({ name, category })).toMatchObject({
      canFreeze: true,
      prepare: expect.stringMatching(expected),
    });
  });

  it.each([
    ["Lettuce", "produce", /water/],
    ["Cucumber", "produce", /water/],
    ["Mayonnaise", "other", /splits/],
    ["Tinned tomatoes", "other", /burst/],
    ["Can of cola", "other", /Fizzy/],
    ["Frozen waffles", "bakery", /already/],
    ["Defrosted chicken", "meat", /already/],
    ["Rice", "other", /months/],
    ["Kvass", "other", /don't know/],
  ])("says why not to freeze %j", (name, category, expected) => {
    expect(getFreezerAdvice({ name, category })).toEqual({
      canFreeze: false,
      reason: expect.stringMatching(expected),
    });
  });

  it("gives mince three months frozen and one day thawed", () => {
    expect(getFreezerAdvice({ name: "Beef mince", category: "meat" })).toMatchObject({
      frozenDays: 90,
      thawedDays: 1,
    });
  });
});
