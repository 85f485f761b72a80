import { listAccessibilityFaults } from "./accessibilityAudit";
import { tourFreshInstall, tourSubscriberKitchen } from "./screenTours";
import { expect, test } from "./support";

const TOURS = [
  ["a fresh install", tourFreshInstall],
  ["a subscriber's kitchen", tourSubscriberKitchen],
];

// Reduced motion shows each screen in its final state, in which axe can measure contrast.
test.use({
  viewport: { width: 320, height: 568 },
  actionTimeout: 25_000,
  contextOptions: { reducedMotion: "reduce" },
});

for (const colorScheme of ["light", "dark"]) {
  for (const [tourName, runTour] of TOURS) {
    test(`every ${colorScheme} screen of ${tourName} is accessible at 320 px`, async ({ page }) => {
      test.slow();
      await page.emulateMedia({ colorScheme });

      await runTour(page, async (screenName) => {
        expect.soft(await listAccessibilityFaults(page), screenName).toEqual([]);
      });
    });
  }
}
