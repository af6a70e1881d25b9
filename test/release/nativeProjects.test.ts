import swiftLanguage from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { readProjectFile, runCommand } from "./commands";

const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const APP_ENTITLEMENTS = "ios/Weekmark/Weekmark.entitlements";
const WIDGET_ENTITLEMENTS =
  "ios/.targets/WeekmarkWidgets/generated.entitlements";
const XCODE_PROJECT = "ios/Weekmark.xcodeproj/project.pbxproj";

const listPermissions = (manifestPath, isRemoved) =>
  [
    ...readProjectFile(manifestPath).matchAll(
      /<uses-permission android:name="([^"]+)"([^>]*)>/g,
    ),
  ]
    .filter(
      ([, , attributes]) =>
        attributes.includes('tools:node="remove"') === isRemoved,
    )
    .map(([, name]) => name);

beforeAll(() => {
  runCommand("npx", ["expo", "prebuild", "--clean", "--no-install"]);
});

describe("iOS", () => {
  test("has the widget extension target", () => {
    expect(readProjectFile(XCODE_PROJECT)).toMatch(
      /name = WeekmarkWidgets;[^}]*productType = "com.apple.product-type.app-extension"/,
    );
  });

  test("has one deployment target for the app and the widgets", () => {
    expect(
      new Set(
        readProjectFile(XCODE_PROJECT).match(
          /(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g,
        ),
      ),
    ).toEqual(new Set(["16.4"]));
  });

  test.each([APP_ENTITLEMENTS, WIDGET_ENTITLEMENTS])(
    "%s holds the app group and no other entitlement",
    (entitlementsPath) => {
      expect(
        readProjectFile(entitlementsPath).match(/(?<=<(key|string)>)[^<]+/g),
      ).toEqual([
        "com.apple.security.application-groups",
        "group.app.weekmark",
      ]);
    },
  );

  test("links the local modules and the widget reloader", () => {
    const { modules } = JSON.parse(
      runCommand("npx", [
        "expo-modules-autolinking",
        "resolve",
        "--platform",
        "apple",
        "--json",
      ]),
    );

    expect(
      modules.flatMap((module) => module.pods.map((pod) => pod.podName)),
    ).toEqual(
      expect.arrayContaining([
        "StoreBilling",
        "BackupExclusion",
        "ExtensionStorage",
      ]),
    );
  });

  test("declares no tracking in the privacy manifest", () => {
    expect(readProjectFile("ios/Weekmark/PrivacyInfo.xcprivacy")).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  test("registers the URL scheme", () => {
    expect(readProjectFile("ios/Weekmark/Info.plist")).toContain(
      "<string>weekmark</string>",
    );
  });
});

describe("Android", () => {
  test("disables cloud backups", () => {
    expect(readProjectFile(ANDROID_MANIFEST)).toContain(
      'android:allowBackup="false"',
    );
  });

  test("requests only the reminder's permissions in a release build", () => {
    const removedInRelease = listPermissions(
      "android/app/src/release/AndroidManifest.xml",
      true,
    );

    expect(
      listPermissions(ANDROID_MANIFEST, false).filter(
        (name) => !removedInRelease.includes(name),
      ),
    ).toEqual([
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ]);
  });

  test("blocks the advertising ID and remote push permissions of libraries", () => {
    expect(listPermissions(ANDROID_MANIFEST, true)).toEqual(
      expect.arrayContaining([
        "com.google.android.gms.permission.AD_ID",
        "com.google.android.c2dm.permission.RECEIVE",
      ]),
    );
  });
});

describe("Swift syntax", () => {
  registerDynamicLanguage({ swift: swiftLanguage });

  const listSyntaxErrors = (source) =>
    parse("swift", source)
      .root()
      .findAll({ rule: { kind: "ERROR" } })
      .map((node) => node.text());

  test("the parser reports a syntax error", () => {
    expect(listSyntaxErrors("func broken( { let = }")).not.toEqual([]);
  });

  test.each(runCommand("git", ["ls-files", "*.swift"]).trim().split("\n"))(
    "%s parses",
    (filePath) => {
      expect(listSyntaxErrors(readProjectFile(filePath))).toEqual([]);
    },
  );
});
