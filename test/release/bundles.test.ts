import { statSync } from "node:fs";
import path from "node:path";
import { readProjectFile, ROOT_DIRECTORY, runCommand } from "./commands";

const OUTPUT_DIRECTORY = "build/release";
const MAX_IOS_BYTECODE_BYTES = 5_300_000;

const getBundlePath = (platform) =>
  path.join(
    OUTPUT_DIRECTORY,
    JSON.parse(readProjectFile(`${OUTPUT_DIRECTORY}/metadata.json`))
      .fileMetadata[platform].bundle,
  );

beforeAll(() => {
  runCommand("npx", [
    "expo",
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ]);
});

test.each(["ios", "android"])(
  "the %s bundle holds the app and nothing from dev/ or test/",
  (platform) => {
    const { sources } = JSON.parse(
      readProjectFile(`${getBundlePath(platform)}.map`),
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

test("the iOS bytecode is within its size budget", () => {
  expect(
    statSync(path.join(ROOT_DIRECTORY, getBundlePath("ios"))).size,
  ).toBeLessThanOrEqual(MAX_IOS_BYTECODE_BYTES);
});
