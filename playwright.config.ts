import { defineConfig } from "@playwright/test";

/** `npm run test:e2e` starts the services and sets both environment variables. */
export default defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 25_000 },
  use: {
    baseURL: process.env.E2E_BASE_URL,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    screenshot: "only-on-failure",
  },
});
