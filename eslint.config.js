const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

/** From top to bottom. A directory may import only from its own layer and those below it. */
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["context"],
  ["store", "firebase", "services", "styles"],
  ["domain"],
];
const APP_DIRECTORIES = LAYERS.flat();
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

const MISSING_FROM_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...[
    "DisplayNames",
    "ListFormat",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index).flat(), "functions", "dev", "test"],
  })),
  { target: "functions", from: [...LAYERS.slice(0, -1).flat(), "dev", "test"] },
  { target: "*.{ts,tsx}", from: ["functions", "dev", "test"] },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "functions/lib", "test-results"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/resolver": { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "dev/**"],
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "The dev entry passes stand-ins as arguments." },
      ],
    },
  },
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_FROM_HERMES.map((api) => ({ ...api, message: "Hermes lacks this API." })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name=/^(notation|signDisplay)$/]",
          message: "Hermes on iOS lacks this Intl option.",
        },
        {
          selector: "Program > VariableDeclaration[kind=let]",
          message: "The React Compiler treats a module's variables as constants.",
        },
      ],
    },
  },
  {
    files: ["domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^@?(react|expo|firebase|zustand)", message: "domain/ holds pure rules." },
          ],
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
]);
