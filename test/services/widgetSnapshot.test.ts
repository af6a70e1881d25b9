import { readFileSync } from "node:fs";
import { APP_GROUP_ID, URL_SCHEME } from "../../constants/app";
import example from "../samples/widget-snapshot-v1.json";
import {
  createInjectionFixture,
  createWeightFixture,
} from "../support/fixtures";
import { startStores } from "../support/testServices";

const readWidgetFile = (fileName) =>
  readFileSync(`${__dirname}/../../targets/widgets/${fileName}`, "utf8");

const decoderSource = readWidgetFile("WidgetSnapshot.swift");

const listSwiftFields = (structName) => {
  const body = decoderSource.match(
    new RegExp(`struct ${structName}: Decodable {([^}]*)}`),
  )[1];
  return [...body.matchAll(/let (\w+): (\w+)(\??)/g)].map(
    ([, name, type, optionalMark]) => ({
      name,
      type,
      isOptional: optionalMark === "?",
    }),
  );
};

const DECODERS = {
  Int: Number.isInteger,
  Double: (value) => typeof value === "number",
  Bool: (value) => typeof value === "boolean",
  String: (value) => typeof value === "string",
  Date: (value) => /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/.test(value),
  SnapshotText: (value) => typeof value === "object",
};

test("the app writes the example file", async () => {
  const { widgets } = await startStores({
    plan: "annual",
    data: {
      injections: [createInjectionFixture("2027-01-06T08:04Z")],
      weights: [createWeightFixture("2027-01-11", 89)],
    },
  });

  expect(widgets.snapshot).toEqual(example);
});

test("the example file names no medicine or dose", () => {
  expect(JSON.stringify(example)).not.toMatch(/Tirzepatide|\bmg\b/);
});

describe.each([
  ["WidgetSnapshot", (snapshot) => snapshot],
  ["SnapshotText", (snapshot) => snapshot.text],
])("the Swift struct %s", (structName, selectObject) => {
  const fields = listSwiftFields(structName);

  test("has the example file's fields", () => {
    expect(fields.map((field) => field.name)).toEqual(
      Object.keys(selectObject(example)),
    );
  });

  test("has a type that decodes each example value", () => {
    expect(
      fields.filter(
        ({ name, type }) => !DECODERS[type](selectObject(example)[name]),
      ),
    ).toEqual([]);
  });

  test("marks as optional exactly the fields that can be null", async () => {
    const { widgets } = await startStores();
    const nullKeys = Object.entries(selectObject(widgets.snapshot))
      .filter(([, value]) => value === null)
      .map(([key]) => key);

    expect(
      fields.filter((field) => field.isOptional).map((field) => field.name),
    ).toEqual(nullKeys);
  });
});

test.each([
  `appGroupId = "${APP_GROUP_ID}"`,
  `supportedVersion = ${example.version}`,
  'snapshotPath = "Widget/snapshot.json"',
])("the Swift decoder declares %s", (declaration) => {
  expect(decoderSource).toContain(declaration);
});

test("the widgets open the three URLs that the app handles", () => {
  expect(readWidgetFile("WeekmarkWidgets.swift").match(/\w+:\/\/\w+/g)).toEqual(
    ["today", "plus", "setup"].map((host) => `${URL_SCHEME}://${host}`),
  );
});
