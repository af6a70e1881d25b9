import { screen } from "@testing-library/react-native";
import { removeIsolates } from "../../utils/numberFormat";
import { DESCENDING_WEIGHTS, LAST_WEDNESDAY_SHOT } from "../support/fixtures";
import {
  chooseOption,
  listTexts,
  openTab,
  openWeightTab,
  pressControl,
  renderApp,
} from "../support/renderApp";

describe("6. weights of 90, 89.5 and 89 kg", () => {
  beforeEach(() => renderApp({ data: { weights: DESCENDING_WEIGHTS } }));

  test("the chart shows three descending points", async () => {
    await openWeightTab();
    const pointYs = screen
      .getAllByTestId("weight-point")
      .map((point) => point.props.cy);

    expect(pointYs).toEqual([33, 117, 201]);
  });

  test("switching to lb shows 198.4, 197.3 and 196.2", async () => {
    await chooseOption("Weight unit", "lb");
    await openWeightTab();

    expect(listTexts()).toEqual(
      expect.arrayContaining(["198.4 lb", "197.3 lb", "196.2 lb"]),
    );
  });
});

describe("7. Arabic-Indic numerals", () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      plan: "lifetime",
      data: { injections: [LAST_WEDNESDAY_SHOT], weights: DESCENDING_WEIGHTS },
    });
    await chooseOption("Numerals", "Arabic-Indic");
  });

  test("Today uses them", async () => {
    await openTab("Today");

    expect(listTexts()).toEqual(
      expect.arrayContaining([
        "١٣ January, ٠٨:٠٠",
        "٨٩٫٠ kg",
        "Tirzepatide ٥ mg",
      ]),
    );
  });

  test("both chart axes use them", async () => {
    await openWeightTab();

    expect(listTexts()).toEqual(
      expect.arrayContaining(["٨٩٫٥", "٩٠٫٠", "٤ Jan"]),
    );
  });

  test("the widget uses them", () => {
    const { dateTime, weight } = app.widgets.snapshot.text;

    expect([dateTime, weight].map(removeIsolates)).toEqual([
      "Wed ١٣ Jan, ٠٨:٠٠",
      "٨٩٫٠ kg",
    ]);
  });

  test("the CSV export keeps Western digits", async () => {
    await pressControl("Export");
    await pressControl("CSV table", "radio");
    await pressControl("Share CSV");

    expect(app.files.sharedFiles[0].content.split("\r\n").slice(2, 4)).toEqual([
      "weight,2027-01-04,,,,,,89.5,kg,",
      "shot,2027-01-06,2027-01-06T08:04:00+00:00,Tirzepatide,5,mg,left abdomen,,,",
    ]);
  });
});
