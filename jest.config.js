const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "firebase",
  "@firebase",
  "@sentry",
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: "node",
    moduleNameMapper,
    transform: { "\\.tsx?$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  };
}

function createPhoneProject(platform) {
  // jest-expo's Babel caller, with the React Compiler enabled as it is in the app's bundles.
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper,
    setupFilesAfterEnv: ["<rootDir>/test/support/setupPhone.ts"],
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { caller }],
      "\\.mjs$": "babel-jest",
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
  };
}

module.exports = {
  // With an empty cache, the first screen test also transforms every module of the app.
  testTimeout: 400_000,
  projects: [
    {
      ...createNodeProject("unit", ["<rootDir>/**/*.test.ts"]),
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/server/"],
    },
    createNodeProject("server", ["<rootDir>/test/server/**/*.test.ts"]),
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
