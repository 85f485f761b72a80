import { subMonths } from "date-fns/subMonths";
import { screen } from "expo-router/testing-library";

import { buildItem, buildKitchen, getDateIn } from "@/test/support/builders";
import { rescueItems } from "@/test/support/mascotBuilders";
import { pressControl, renderApp } from "@/test/support/renderApp";

function renderScreen(kitchen = buildKitchen()) {
  return renderApp({ url: "/mascot", kitchen });
}

describe("stages", () => {
  const kitchen = buildKitchen({ mascot: { feedPoints: 80, stage: 3 } });

  test("lists every threshold and locks the last two for a free user", async () => {
    await renderScreen(kitchen);
    const tiles = screen.getAllByRole("radio", { name: /^Stage/ });
    expect(tiles.map(({ props }) => props.accessibilityLabel)).toEqual([
      "Stage 1, Seed, 0 points, reached",
      "Stage 2, Sprout, 10 points, reached",
      "Stage 3, Bulb, 30 points, current",
      "Stage 4, Bloom, 70 points, locked",
      "Stage 5, Guardian, 150 points, locked",
    ]);
  });

  test("shows a free user's banked points", async () => {
    await renderScreen(kitchen);
    expect(screen.getByText("50 points banked")).toBeOnTheScreen();
  });

  test("the preview of a locked stage leads to the Paywall", async () => {
    await renderScreen(kitchen);
    await pressControl(/Guardian/, "radio");
    await pressControl("Unlock Guardian with Pro");
    expect(screen).toHavePathname("/paywall");
  });
});

describe("wardrobe", () => {
  test.each([
    ["a free user's choice is worn but not saved", false, null],
    ["a subscriber's choice is worn and saved", true, "scarf"],
  ])("%s", async (_title, isPro, expectedId) => {
    const { readKitchen } = await renderScreen(buildKitchen({ device: { isPro } }));
    await pressControl(/^Scarf/, "radio");
    expect(screen.getByLabelText(/Wearing: Scarf/)).toBeOnTheScreen();
    expect((await readKitchen()).mascot.cosmeticId).toBe(expectedId);
  });

  test("a lapsed subscriber's cosmetic is not shown", async () => {
    await renderScreen(buildKitchen({ mascot: { cosmeticId: "scarf" } }));
    expect(screen.getByRole("radio", { name: "Just Pip" })).toBeChecked();
  });
});

describe("history", () => {
  test("a lapsed streak shows as zero beside the best streak", async () => {
    await renderScreen(
      buildKitchen({ mascot: { lastFedDate: getDateIn(-2), streak: 6, bestStreak: 9 } }),
    );
    expect(screen.getByLabelText("0 days current streak")).toBeOnTheScreen();
    expect(screen.getByLabelText("9 days best streak")).toBeOnTheScreen();
  });

  test("the calendar pages back as far as the first fed day", async () => {
    const instant = subMonths(new Date(), 1);
    await renderScreen(rescueItems(buildKitchen(), [buildItem("Kale")], { instant }));
    await pressControl("Previous month");
    expect(
      screen.getByLabelText(new RegExp(`^Days fed in .*: ${instant.getDate()}$`)),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
  });

  test("lists the foods eaten most", async () => {
    await renderScreen(
      rescueItems(buildKitchen(), [buildItem("Kale"), buildItem("Kale", { id: "kale-2" })]),
    );
    expect(screen.getByLabelText("Kale, 2 times")).toBeOnTheScreen();
  });
});
