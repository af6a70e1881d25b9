import { expect } from "@playwright/test";
import { test } from "./preview";

test("a shot logged after onboarding is still there after a reload", async ({
  preview,
  page,
}) => {
  await preview.open("");
  await preview.fill("Medicine", "Semaglutide");
  await preview.fill("Prescribed dose", "0.25");
  await preview.press("Continue");
  await preview.press("Allow notifications");
  await preview.press("Continue");
  await preview.press("Finish");
  await preview.press("Log shot");
  await preview.press("Save");
  await expect(page.getByText("Shot logged", { exact: true })).toBeVisible();

  await page.reload();

  await expect(
    page.getByText(/^Last shot: Mon 11 Jan, 10:0\d, Left abdomen$/),
  ).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => devInspector.getPendingReminders()))
    .toMatchObject([{ weekday: 1, time: "08:00" }]);
});
