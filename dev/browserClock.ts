import type { Page } from "@playwright/test";

import { CLOCK_HEADER, getOrigin } from "./endpoints";

/** Makes each callable that `page` calls run at the page's own time, which `page.clock` can set. */
export async function shareClockWithFunctions(page: Page): Promise<void> {
  await page.route(`${getOrigin("functions")}/**`, async (route) => {
    // Evaluation fails only when the page navigates or closes, which also abandons the request.
    const now = await page.evaluate(() => new Date().toISOString()).catch(() => null);
    if (now === null) return route.abort();
    await route.fallback({ headers: { ...route.request().headers(), [CLOCK_HEADER]: now } });
  });
}
