const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

// Libraries declare these for downloads and remote push, which the app does not use.
const PERMISSIONS = ["INTERNET", "ACCESS_NETWORK_STATE", "WAKE_LOCK"];

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${PERMISSIONS.map((name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`).join("\n")}
</manifest>
`;

/**
 * Removes network permissions from Android release builds. android.blockedPermissions would also
 * remove them from development builds, which load the bundle over the network.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/release",
      );
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(
        path.join(directory, "AndroidManifest.xml"),
        RELEASE_MANIFEST,
      );
      return modConfig;
    },
  ]);
