jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

require("react-native-reanimated").setUpTests();
require("fast-check").configureGlobal({ seed: 20270111, numRuns: 200 });

afterEach(() => {
  jest.clearAllMocks();
});
