import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig, type PlaywrightTestOptions } from "@playwright/test";
import type { PreviewOptions } from "./automation/preview";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const PREVIEW_URL = "http://localhost:8090";

const findChromium = (): string => {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`,
    );
  return executablePath;
};

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

const SCREENSHOT_VARIANTS: Record<
  string,
  Partial<PlaywrightTestOptions & PreviewOptions>
> = {
  light: {},
  dark: { colorScheme: "dark" },
  arabic: { locale: "ar-EG" },
  small: { ...SMALL_PHONE, locale: "en-US" },
  "large-text": { ...SMALL_PHONE, textScale: 2 },
  "arabic-small": {
    ...SMALL_PHONE,
    locale: "ar-EG",
    colorScheme: "dark",
    textScale: 1.3,
  },
};

export default defineConfig<PreviewOptions>({
  testDir: "automation",
  outputDir: "../build/playwright",
  reporter: "list",
  fullyParallel: true,
  timeout: 60_000,
  webServer: {
    command: "npm run serve",
    url: PREVIEW_URL,
    env: { EXPO_OFFLINE: "1" },
  },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "smoke", testMatch: "smoke.spec.ts" },
    {
      name: "benchmark",
      testMatch: "benchmark/*.spec.ts",
      workers: 1,
      timeout: 1_800_000,
    },
    { name: "icons", testMatch: "icons.spec.ts" },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testMatch: "screenshots/*.spec.ts",
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
});
