import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { captureRef } from "react-native-view-shot";

import { buildItem, buildKitchen } from "@/test/support/builders";
import { buildItemEntry } from "@/test/support/historyBuilders";
import { rescueItems } from "@/test/support/mascotBuilders";
import { advanceTime, pressControl, renderApp } from "@/test/support/renderApp";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const CARD_URI = "data:image/png;base64,iVBORw==";
const PRO_DEVICE = { isPro: true };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 3, 8, 12) });
  captureRef.mockResolvedValue(CARD_URI);
});

/** Wednesday 8 April has one rescue of two items and one wasted item. */
function renderWeekly({ device, lastWeekCount = 1, services } = {}) {
  const lastWeekEntry = buildItemEntry("Salmon", "rescued", { date: "2026-04-01", estValue: 8 });
  const kitchen = rescueItems(
    buildKitchen({
      device: { createdAt: "2026-04-01T12:00:00.000Z", ...device },
      journal: [...Array(lastWeekCount).fill(lastWeekEntry), buildItemEntry("Cheddar", "wasted")],
    }),
    [buildItem("Spinach", { estValue: 2.5 }), buildItem("Milk", { estValue: 1.2 })],
  );
  return renderApp({ url: "/weekly", kitchen, services });
}

test("shows the week's savings, counts and streak", async () => {
  await renderWeekly();

  for (const label of ["$3.70 saved", "2 rescued", "1 wasted", "1 day streak"]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test("gives a screen reader each day of the chart, from Monday", async () => {
  await renderWeekly();

  const labels = screen.getAllByRole("img").map((bar) => bar.props["aria-label"]);

  expect(labels).toHaveLength(7);
  expect(labels.slice(0, 3)).toEqual([
    "Monday: 0 rescues",
    "Tuesday: 0 rescues",
    "Wednesday: 1 rescue",
  ]);
});

test("starts a new week on Monday without a restart", async () => {
  await renderWeekly();

  jest.setSystemTime(new Date(2026, 3, 12, 23, 59));
  await advanceTime(60_000);

  expect(screen.getByLabelText("$0.00 saved")).toBeVisible();
});

describe("earlier weeks", () => {
  test("go back as far as the kitchen's first week", async () => {
    await renderWeekly();

    await pressControl("Previous week");

    expect(screen.getByLabelText("$8.00 saved")).toBeVisible();
    expect(screen.getByRole("button", { name: "Previous week" })).toBeDisabled();
  });

  test("are deselected after a visit to another drawer screen", async () => {
    await renderWeekly();
    await pressControl("Previous week");

    await act(async () => router.navigate("/"));
    await pressControl(/^Weekly:/);

    expect(screen.getByRole("heading", { name: "This week" })).toBeVisible();
  });

  test("show no partial totals while their history loads", async () => {
    const { services } = await renderWeekly({ lastWeekCount: 200 });
    jest.spyOn(services.storage, "getItem").mockReturnValueOnce(new Promise(() => {}));

    await pressControl("Previous week");

    expect(screen.getByLabelText("Adding up the week…")).toBeVisible();
    expect(screen.queryByText("Money saved")).toBeNull();
  });

  test("can be loaded again after a failed read", async () => {
    const { services } = await renderWeekly({ lastWeekCount: 200 });
    jest.spyOn(services.storage, "getItem").mockRejectedValueOnce(new Error("I/O error"));
    await pressControl("Previous week");

    await pressControl("Try again");

    expect(screen.getByLabelText("200 rescued")).toBeVisible();
  });
});

describe("the detailed report", () => {
  test("lists a subscriber's items and category totals", async () => {
    await renderWeekly({ device: PRO_DEVICE });

    expect(screen.getByLabelText("Dairy: 1 rescued, $1.20; 1 wasted, $2.00")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Cheddar, wasted, \$2\.00/)).toBeOnTheScreen();
  });

  test("is not shown to a free user", async () => {
    await renderWeekly();

    expect(screen.queryByText(/Dairy|Cheddar/)).toBeNull();
  });

  test("mounts only the visible rows of a week with 1,000", async () => {
    await renderWeekly({ device: PRO_DEVICE, lastWeekCount: 1000 });

    await pressControl("Previous week");

    expect(screen.getAllByText("Salmon").length).toBeLessThan(40);
  });
});

describe("Share", () => {
  const findCard = () => screen.getByTestId("share-card", { includeHiddenElements: true });

  async function shareCard() {
    await pressControl("Share");
    fireEvent(findCard(), "layout");
    await advanceTime(0);
  }

  test("passes the captured card to the share sheet", async () => {
    const { services } = await renderWeekly();

    await shareCard();

    expect(services.sharing.shareImage.mock.calls).toEqual([
      ["crispling-week-2026-04-06.png", CARD_URI],
    ]);
  });

  test("draws the current week, in the chosen currency, while an earlier week is shown", async () => {
    await renderWeekly({ device: { currency: "EUR" } });
    await pressControl("Previous week");

    await pressControl("Share this week");

    expect(within(findCard()).getByText("€3.70", { includeHiddenElements: true })).toBeTruthy();
  });

  test("reports a failed capture and can be pressed again", async () => {
    await renderWeekly();
    captureRef.mockRejectedValue(new Error("Capture failed"));

    await shareCard();

    expect(screen.getByText(/Couldn't make your card/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Share" })).toBeEnabled();
  });
});

describe("Export", () => {
  /** The server reports the purchase at the first background sync, shortly after launch. */
  function renderBeforePurchase() {
    const syncEntitlement = async () => ({ isPro: true, expiresAt: null, inTrial: true });
    return renderWeekly({ services: { backend: { syncEntitlement } } });
  }

  async function waitForPurchase() {
    await advanceTime(1000);
    await advanceTime(0);
  }

  test("opens the Paywall for a free user", async () => {
    const { services } = await renderWeekly();

    await pressControl("Export");

    expect(screen).toHavePathnameWithParams("/paywall?intent=report");
    expect(services.sharing.shareCsv).not.toHaveBeenCalled();
  });

  test("shares the requested week once the user has subscribed", async () => {
    const { services } = await renderBeforePurchase();
    await pressControl("Previous week");
    await pressControl("Export");

    await waitForPurchase();

    expect(services.sharing.shareCsv.mock.calls).toEqual([
      ["crispling-week-2026-03-30.csv", expect.stringContaining("Salmon")],
    ]);
  });

  test("is abandoned when the Paywall is closed without a purchase", async () => {
    const { services } = await renderBeforePurchase();
    await pressControl("Export");
    await pressControl("Close");

    await waitForPurchase();

    expect(screen.getByRole("heading", { name: "Detailed report" })).toBeVisible();
    expect(services.sharing.shareCsv).not.toHaveBeenCalled();
  });

  test("reports a file that cannot be written", async () => {
    const shareCsv = jest.fn().mockRejectedValue(new Error("Disk full"));
    await renderWeekly({ device: PRO_DEVICE, services: { sharing: { shareCsv } } });

    await pressControl("Export");

    expect(screen.getByText(/Couldn't export that/)).toBeVisible();
  });
});
