import path from "node:path";
import { type Preview, test } from "../preview";

const ANIMATION_MS = 900;
const MAX_PAGE_COUNT = 6;

type Capture = (name: string) => Promise<void>;

export const getOutputPath = (fileName: string): string =>
  path.join(
    __dirname,
    "../../../build/screenshots",
    test.info().project.name.replace("screenshots-", ""),
    fileName,
  );

/** Scrolls the visible scroll view by most of its height, or to its top. Returns whether it moved. */
const scrollPage = (
  preview: Preview,
  target: "next" | "top",
): Promise<boolean> =>
  preview.page.evaluate((scrollTarget) => {
    const view = Array.from(document.querySelectorAll("div")).findLast(
      (element) =>
        getComputedStyle(element).overflowY === "auto" &&
        element.clientHeight > 0 &&
        !element.closest('[aria-hidden="true"]'),
    );
    if (!view) return false;
    const previousTop = view.scrollTop;
    view.scrollTop =
      scrollTarget === "top" ? 0 : previousTop + view.clientHeight * 0.9;
    return view.scrollTop - previousTop > 24;
  }, target);

/** Declares a scenario. `captureScreen` saves the screen, and further pictures while it can scroll. */
export const defineScenario = (
  title: string,
  scenario: (preview: Preview, captureScreen: Capture) => Promise<void>,
): void =>
  test(title, async ({ preview }) => {
    await scenario(preview, async (name) => {
      await preview.page.waitForTimeout(ANIMATION_MS);
      await scrollPage(preview, "top");
      for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
        await preview.page.waitForTimeout(ANIMATION_MS / 6);
        await preview.page.screenshot({
          path: getOutputPath(
            `${name}${pageNumber === 1 ? "" : `.${pageNumber}`}.png`,
          ),
        });
        if (!(await scrollPage(preview, "next"))) break;
      }
    });
  });
