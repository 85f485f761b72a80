import { fireEvent, screen, within } from "expo-router/testing-library";

import { BackendError } from "@/services/backend";
import { buildItem, buildKitchen, buildRescue, getDateIn } from "@/test/support/builders";
import { advanceTime, pressControl, renderApp } from "@/test/support/renderApp";

const spinach = buildItem("Spinach", { daysLeft: 1, estValue: 3 });
const chicken = buildItem("Chicken thighs", { daysLeft: 2 });
const lettuce = buildItem("Lettuce");
const expiredMilk = buildItem("Milk", { daysLeft: -1 });
const items = [spinach, chicken, lettuce, expiredMilk];

const buildResponse = (title) => buildRescue([spinach], { title });

function buildSaagEntry(daysAgo) {
  return { kind: "rescue", date: getDateIn(-daysAgo), rescue: buildResponse("Saag") };
}

describe("generating a rescue", () => {
  async function renderRequest(
    query,
    {
      generateRescue = jest.fn().mockResolvedValue(buildResponse("Saag")),
      kitchen,
      connectivity,
    } = {},
  ) {
    await renderApp({
      url: `/rescue?${query}`,
      kitchen: buildKitchen({ items, ...kitchen }),
      services: { backend: { generateRescue }, connectivity },
    });
    await advanceTime(0);
    return generateRescue;
  }

  test("sends only in-date food that the diet allows, and not the diet", async () => {
    const generateRescue = await renderRequest("itemId=spinach", {
      kitchen: { preferences: { diet: "vegetarian" } },
    });

    const [request] = generateRescue.mock.lastCall;
    expect(request.pantry.map((entry) => entry.name)).toEqual(["Spinach", "Lettuce"]);
    expect(JSON.stringify(request)).not.toContain("vegetarian");
  });

  test("asks for no AI without consent", async () => {
    const generateRescue = await renderRequest("itemId=spinach", {
      kitchen: { device: { photoConsent: false } },
    });

    expect(generateRescue).toHaveBeenCalledWith(expect.objectContaining({ useAi: false }));
  });

  test("shows a retry message offline, and succeeds once connected", async () => {
    const isOffline = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
    await renderRequest("itemId=spinach", { connectivity: { isOffline } });
    expect(screen.getByText("You're offline; connect and try again.")).toBeVisible();

    await pressControl("Try again");

    expect(screen.getByText("Saag")).toBeVisible();
  });

  test("shows a retry message when the call times out", async () => {
    await renderRequest("itemId=spinach", {
      generateRescue: jest.fn().mockRejectedValue(new BackendError("timeout")),
    });

    expect(screen.getByRole("button", { name: "Try again" })).toBeVisible();
  });

  test("one-tap Rescue falls back to the next suitable type", async () => {
    const generateRescue = jest
      .fn()
      .mockRejectedValueOnce(new BackendError("no-rescue"))
      .mockResolvedValue(buildResponse("Salad"));

    await renderRequest("itemId=spinach", { generateRescue });

    expect(screen.getByText("Combo")).toBeVisible();
  });

  test.each([
    [1, ["Saag"]],
    [7, []],
  ])("with Saag cooked %i day(s) ago, avoids %j", async (daysAgo, avoidTitles) => {
    const generateRescue = await renderRequest("itemId=spinach", {
      kitchen: { journal: [buildSaagEntry(daysAgo)] },
    });

    expect(generateRescue.mock.calls).toMatchObject([[{ avoidTitles }]]);
  });

  test("repeats a recent dish when there is no other", async () => {
    const generateRescue = jest
      .fn()
      .mockRejectedValueOnce(new BackendError("no-rescue"))
      .mockResolvedValue(buildResponse("Saag"));

    await renderRequest("itemId=spinach&type=recipe", {
      generateRescue,
      kitchen: { journal: [buildSaagEntry(1)] },
    });

    expect(screen.getByRole("heading", { name: "Saag" })).toBeVisible();
  });

  test.each([
    ["itemId=lettuce&type=freeze", "No freezer save for this one"],
    ["itemId=chicken-thighs&type=combo", "No combo for this one"],
  ])("%s is declined without a call, and a recipe is offered", async (query, title) => {
    const generateRescue = await renderRequest(query);

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByRole("button", { name: "Try a recipe" })).toBeVisible();
    expect(generateRescue).not.toHaveBeenCalled();
  });

  test("reopens a stored rescue offline", async () => {
    await renderRequest("itemId=spinach", {
      kitchen: { openRescues: [buildResponse("Stored saag")] },
      connectivity: { isOffline: async () => true },
    });

    expect(screen.getByRole("heading", { name: "Stored saag" })).toBeVisible();
  });

  test("Another idea avoids the titles already shown", async () => {
    const generateRescue = await renderRequest("itemId=spinach");
    generateRescue.mockResolvedValue(buildResponse("Spinach soup"));

    await pressControl("Another idea");

    expect(generateRescue).toHaveBeenLastCalledWith(
      expect.objectContaining({ avoidTitles: ["Saag"] }),
    );
    expect(screen.getByRole("heading", { name: "Spinach soup" })).toBeVisible();
  });

  test("keeps the current rescue when there is no other idea", async () => {
    const generateRescue = await renderRequest("itemId=spinach");
    generateRescue.mockRejectedValue(new BackendError("no-rescue"));

    await pressControl("Another idea");

    expect(screen.getByRole("heading", { name: "Saag" })).toBeVisible();
  });
});

describe("completing a rescue", () => {
  function renderStoredRescue(rescueItems) {
    return renderApp({
      url: "/rescue?rescueId=rescue-1",
      kitchen: buildKitchen({ items, openRescues: [buildRescue(rescueItems)] }),
    });
  }

  test("a double tap on I did it makes one write", async () => {
    const { services, readKitchen } = await renderStoredRescue([spinach, chicken]);
    const setItem = jest.spyOn(services.storage, "setItem");

    fireEvent.press(screen.getByRole("button", { name: "I did it" }));
    await pressControl("I did it");

    expect(setItem).toHaveBeenCalledTimes(1);
    expect((await readKitchen()).mascot.feedPoints).toBe(3);
  });

  test("a failed write is reported, and nothing is celebrated", async () => {
    const { services } = await renderStoredRescue([spinach]);
    jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));

    await pressControl("I did it");

    expect(screen.getByText(/Couldn't save that/)).toBeVisible();
    expect(screen).toHavePathname("/rescue");
  });

  test("an ingredient marked Half keeps half of its value in the pantry", async () => {
    const { readKitchen } = await renderStoredRescue([spinach, chicken]);

    fireEvent.press(within(screen.getByLabelText("Spinach: amount used")).getByText("Half"));
    await pressControl("I did it");

    expect((await readKitchen()).items).toContainEqual(
      expect.objectContaining({ name: "Spinach", estValue: 1.5 }),
    );
  });

  test("a rescue with every ingredient marked None earns nothing", async () => {
    const { readKitchen } = await renderStoredRescue([spinach]);

    await pressControl("None", "radio");
    await pressControl("I did it");

    expect(screen.getByText(/Mark what you used/)).toBeVisible();
    expect((await readKitchen()).mascot.feedPoints).toBe(0);
  });

  test("tells the user about an ingredient that has passed its date", async () => {
    await renderStoredRescue([spinach, expiredMilk]);

    expect(screen.getByText("Milk won't count towards this rescue.")).toBeVisible();
  });
});
