const { expo } = require("../app.json");

// The release configuration, less what only a native build reads, plus the browser preview.
const { plugins, icon, ios, android, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  platforms: [...expo.platforms, "web"],
  web: { favicon: "../assets/images/icon.png" },
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
