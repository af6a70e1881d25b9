// These tests run the Expo CLI, so they are separate from `npm test`.
module.exports = {
  rootDir: "../..",
  testMatch: ["<rootDir>/test/release/*.test.ts"],
  testEnvironment: "node",
  testTimeout: 900_000,
  maxWorkers: 1,
};
