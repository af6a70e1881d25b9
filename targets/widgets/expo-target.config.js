/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "widget",
  name: "WeekmarkWidgets",
  displayName: "Weekmark",
  bundleIdentifier: ".widgets",
  deploymentTarget: "16.4",
  // An empty object inherits the app's group; without the key there is no group.
  entitlements: {},
  // The same values as theme/palettes.ts, which a target config cannot import.
  colors: {
    $accent: { light: "#39762A", dark: "#9AD36B" },
    $widgetBackground: { light: "#FFFFFF", dark: "#222923" },
    accentContainer: { light: "#E4F2DA", dark: "#25361C" },
    onAccentContainer: { light: "#2A5A1E", dark: "#BCE59A" },
  },
};
