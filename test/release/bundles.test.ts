import { statSync } from "node:fs";
import path from "node:path";
import { readProjectFile, ROOT_DIRECTORY, runCommand } from "./commands";

const OUTPUT_DIRECTORY = "build/release";
const MAX_IOS_BYTECODE_BYTES = 5_300_000;

/** Returns the path of the exported bundle. */
const exportBundle = (platform, ...options) => {
  runCommand("npx", [
    "expo",
    "export",
    "--platform",
    platform,
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...options,
  ]);
  const { fileMetadata } = JSON.parse(
    readProjectFile(`${OUTPUT_DIRECTORY}/metadata.json`),
  );
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
};

test.each(["android", "ios"])(
  "the %s bundle holds the app and nothing from dev/ or test/",
  (platform) => {
    const { sources } = JSON.parse(
      readProjectFile(`${exportBundle(platform, "--source-maps")}.map`),
    );
    const projectSources = sources.filter(
      (source) => !source.includes("node_modules/"),
    );

    expect(projectSources).toContainEqual(expect.stringMatching(/\/App\.tsx$/));
    expect(
      projectSources.filter((source) => /(^|\/)(dev|test)\//.test(source)),
    ).toEqual([]);
  },
);

// Without --source-maps, the bytecode also holds its debug information.
test("the iOS bytecode is within its size budget", () => {
  expect(
    statSync(path.join(ROOT_DIRECTORY, exportBundle("ios"))).size,
  ).toBeLessThanOrEqual(MAX_IOS_BYTECODE_BYTES);
});
