import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { buildKitchen } from "@/test/support/builders";
import { advanceTime, pressControl, renderApp } from "@/test/support/renderApp";

function renderMascot(mascot, { isPro = false, url = "/" } = {}) {
  return renderApp({ url, kitchen: buildKitchen({ mascot, device: { isPro } }) });
}

test("the stage is recorded only when it has been revealed", async () => {
  const { readKitchen } = await renderMascot({ feedPoints: 10, stage: 1 });
  await advanceTime(2000);
  expect((await readKitchen()).mascot.stage).toBe(1);
  await advanceTime(500);
  expect(screen.getByText("Pip is now a Sprout!")).toBeOnTheScreen();
  expect((await readKitchen()).mascot.stage).toBe(2);
});

test("banked stages play in order and return to the Mascot screen", async () => {
  await renderMascot({ feedPoints: 160, stage: 3 }, { isPro: true, url: "/mascot" });
  for (const stageName of ["Bloom", "Guardian"]) {
    await pressControl("Skip");
    expect(screen.getByText(`Pip is now a ${stageName}!`)).toBeOnTheScreen();
    await pressControl("Continue");
  }
  expect(screen).toHavePathname("/mascot");
});

test("a free user's banked points play nothing", async () => {
  await renderMascot({ feedPoints: 80, stage: 3 }, { url: "/evolution" });
  expect(screen).toHavePathname("/");
});

test("a returning subscriber's stage does not play again", async () => {
  await renderMascot({ feedPoints: 80, stage: 4 }, { isPro: true });
  expect(screen).toHavePathname("/");
});

test("Back before the reveal stays on Home and leaves the stage pending", async () => {
  const { readKitchen } = await renderMascot({ feedPoints: 10, stage: 1 });
  act(() => router.back());
  await advanceTime(5000);
  expect(screen).toHavePathname("/");
  expect((await readKitchen()).mascot.stage).toBe(1);
});

test("a failed write is reported and does not reopen the evolution", async () => {
  const { services } = await renderMascot({ feedPoints: 10, stage: 1 });
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("Disk full"));
  await pressControl("Skip");
  await pressControl("Continue");
  expect(screen).toHavePathname("/");
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
});
