import { DARK_PALETTE, LIGHT_PALETTE, TONES } from "../../theme/palettes";

const getLuminance = (color) => {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (first, second) => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const listColorPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );

const SURFACES = ["background", "panel", "card", "field"];
const CONTAINERS = Object.values(TONES).map((tone) => tone.container);

const TEXT_PAIRS = [
  ...listColorPairs(["text", "secondaryText"], [...SURFACES, ...CONTAINERS]),
  ...listColorPairs(["accent", "danger", "onAccentContainer"], SURFACES),
  ...listColorPairs(["onInverse", "inverseAccent"], ["inverse"]),
  ...Object.values(TONES).map((tone) => [tone.foreground, tone.container]),
  ["onAccent", "accent"],
  ["text", "raised"],
];

const GRAPHIC_PAIRS = [
  ...listColorPairs(["outline", "weight"], SURFACES),
  ["accent", "diagramFill"],
];

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("the %s palette meets WCAG AA", (_name, palette) => {
  test.each(TEXT_PAIRS)("for text in %s on %s", (foreground, background) => {
    expect(
      getContrast(palette[foreground], palette[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)(
    "for graphics in %s on %s",
    (foreground, background) => {
      expect(
        getContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});

test("the widget colours equal the palettes' colours", () => {
  const getPair = (name) => ({
    light: LIGHT_PALETTE[name],
    dark: DARK_PALETTE[name],
  });

  expect(require("../../targets/widgets/expo-target.config").colors).toEqual({
    $accent: getPair("accent"),
    $widgetBackground: getPair("card"),
    accentContainer: getPair("accentContainer"),
    onAccentContainer: getPair("onAccentContainer"),
  });
});
