import { readFileSync } from "node:fs";
import path from "node:path";
import {
  test as baseTest,
  expect,
  type Locator,
  type Page,
} from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

export type PreviewOptions = {
  textScale: number;
  safeAreaInsets: { top: number; bottom: number };
};

type Role = Parameters<Page["getByRole"]>[0];

/** A Monday. The fixtures' shot day is then Wednesday. */
const START_TIME = "2027-01-11T10:00:00Z";
const BIDI_ISOLATES = "[\\u2066-\\u2069]*";

const loadTranslations = (language: string): TFunction => {
  const translation = JSON.parse(
    readFileSync(
      path.join(__dirname, `../../assets/locales/${language}.json`),
      "utf8",
    ),
  );
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
  });
  return translator.t;
};

/** Drives the preview as a user does, by role and name, in the browser's language. */
export class Preview {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly textScale: number,
  ) {}

  async open(query: string, time: string = START_TIME): Promise<void> {
    await this.page.clock.setSystemTime(time);
    await this.page.goto(`/?${query}&textScale=${this.textScale}`);
    await this.page.getByRole("heading").first().waitFor();
  }

  /** Finds a control whose name is `name`, or starts with `name` and a comma. */
  find(role: Role, name: string): Locator {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
    return this.page
      .getByRole(role, {
        name: new RegExp(`^${BIDI_ISOLATES}${escapedName}($|[,،])`),
      })
      .first();
  }

  press(name: string, role: Role = "button"): Promise<void> {
    return this.find(role, name).click();
  }

  fill(name: string, text: string): Promise<void> {
    return this.page.getByRole("textbox", { name }).fill(text);
  }

  async pickFile(name: string, content: string): Promise<void> {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.press(name);
    await (
      await fileChooser
    ).setFiles({
      name: "backup.json",
      mimeType: "application/json",
      buffer: Buffer.from(content),
    });
  }

  async downloadFile(name: string): Promise<string> {
    const download = this.page.waitForEvent("download");
    await this.press(name);
    return readFileSync(await (await download).path(), "utf8");
  }
}

/** Every test that uses `preview` also fails on a console error or an uncaught exception. */
export const test = baseTest.extend<PreviewOptions & { preview: Preview }>({
  textScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  preview: async ({ page, locale, textScale, safeAreaInsets }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on(
      "console",
      (message) => message.type() === "error" && errors.push(message.text()),
    );
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: safeAreaInsets,
    });

    await runTest(
      new Preview(
        page,
        loadTranslations(locale?.slice(0, 2) ?? "en"),
        textScale,
      ),
    );
    expect(errors).toEqual([]);
  },
});
