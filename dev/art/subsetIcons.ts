/** `npm run icons`: builds an icon font of only the Ionicons that the components name. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import subsetFont from "subset-font";

import { ROOT_DIRECTORY } from "../launcher/paths";

const IONICONS_DIRECTORY = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, "components");
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "assets/fonts");

function readComponentSources(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
    .join("\n");
}

async function writeIconFont(): Promise<void> {
  const font = readFileSync(require.resolve(`${IONICONS_DIRECTORY}/Fonts/Ionicons.ttf`));
  const glyphMapJson = readFileSync(
    require.resolve(`${IONICONS_DIRECTORY}/glyphmaps/Ionicons.json`),
    "utf8",
  );
  const sources = readComponentSources();
  const glyphs = Object.entries<number>(JSON.parse(glyphMapJson)).filter(([name]) =>
    sources.includes(`"${name}"`),
  );

  const text = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  writeFileSync(path.join(OUTPUT_DIRECTORY, "icons.ttf"), await subsetFont(font, text));
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, "icons.json"),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
  console.log(`Wrote ${glyphs.length} icons to ${OUTPUT_DIRECTORY}`);
}

void writeIconFont();
