const createProject = (platform, testMatch) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ["<rootDir>/test/release/"],
    resolver: "react-native-worklets/jest/resolver.js",
    // lucide-react-native ships .mjs files.
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-react-native))",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
};

module.exports = {
  // The first whole-app test in a cold run also compiles the app.
  testTimeout: 120_000,
  projects: [
    createProject("ios", ["<rootDir>/test/**/*.test.{ts,tsx}"]),
    // Pure TypeScript behaves the same under both presets, so it runs once.
    createProject("android", [
      "<rootDir>/test/**/*.test.tsx",
      "<rootDir>/test/adapters/*.test.ts",
    ]),
  ],
};
