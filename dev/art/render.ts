/** Renders the app icons to assets/images/ and the contact sheets to dist/art/. */
import path from "node:path";

import { chromium } from "@playwright/test";
import { build } from "esbuild";

import { ROOT_DIRECTORY } from "../launcher/paths";
import { findChromium } from "../launcher/prerequisites";

async function bundlePage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, "page.tsx")],
    bundle: true,
    write: false,
    jsx: "automatic",
    alias: { "react-native": "react-native-web" },
    resolveExtensions: [".web.js", ".tsx", ".ts", ".js"],
    define: { "process.env.NODE_ENV": '"production"', global: "window" },
  });
  return outputFiles.map((file) => file.text).join("\n");
}

async function renderImages(): Promise<void> {
  const script = await bundlePage();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    page.on("pageerror", console.error);
    await page.addScriptTag({ content: script });
    const outputs = page.locator("[data-output]");
    await outputs.first().waitFor();
    for (const output of await outputs.all()) {
      const outputPath = String(await output.getAttribute("data-output"));
      await output.screenshot({
        path: path.join(ROOT_DIRECTORY, outputPath),
        omitBackground: true,
      });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
