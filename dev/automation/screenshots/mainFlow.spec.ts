import { defineScenario } from "./capture";

defineScenario("onboarding", async (preview, captureScreen) => {
  const { t } = preview;
  await preview.open("fixture=empty");
  await captureScreen("onboarding-1-empty");
  await preview.press(t("common.continue"));
  await captureScreen("onboarding-1-errors");
  await preview.fill(t("medicine.name"), "Tirzepatide");
  await preview.fill(t("medicine.dose"), "5");
  await preview.press(t("common.continue"));
  await captureScreen("onboarding-2");
  await preview.press(t("onboarding.allowNotifications"));
  await captureScreen("onboarding-2-granted");
  await preview.press(t("common.continue"));
  await preview.press(t("sites.names.ARM_L"), "checkbox");
  await preview.press(t("sites.names.ARM_R"), "checkbox");
  await captureScreen("onboarding-3");
  await preview.press(t("onboarding.finish"));
  await captureScreen("today-first-day");
});

defineScenario(
  "onboarding with notifications denied",
  async (preview, captureScreen) => {
    const { t } = preview;
    await preview.open("fixture=empty&permission=denied");
    await preview.fill(
      t("medicine.name"),
      "Compounded semaglutide with vitamin B12, from the clinic",
    );
    await preview.fill(t("medicine.dose"), "0.125");
    await preview.press(t("common.continue"));
    await preview.press(t("onboarding.allowNotifications"));
    await captureScreen("onboarding-2-denied");
    await preview.press(t("common.continue"));
    await preview.press(t("onboarding.finish"));
    await captureScreen("today-long-name");
  },
);

defineScenario("Today", async (preview, captureScreen) => {
  await preview.open("fixture=free");
  await captureScreen("today");
  await preview.open("", "2027-01-13T07:00:00Z");
  await captureScreen("today-due");
  await preview.press(preview.t("shot.log"));
  await preview.press(preview.t("common.save"));
  await captureScreen("today-logged");
  await preview.open("fixture=overdue&permission=denied");
  await captureScreen("today-overdue");
  await preview.open("fixture=noMedicine");
  await captureScreen("today-no-medicine");
});

defineScenario("Log Shot", async (preview, captureScreen) => {
  const { t } = preview;
  await preview.open("fixture=free");
  await preview.press(t("shot.log"));
  await captureScreen("shot");
  await preview.press(t("date.date"));
  await captureScreen("shot-date");
  await preview.press(t("date.time"));
  await captureScreen("shot-time");
  await preview.press(t("date.time"));
  await preview.page.getByRole("textbox").first().fill("0");
  await captureScreen("shot-invalid-dose");
  await preview.page.getByRole("textbox").first().fill("7.5");
  await captureScreen("shot-changed-dose");
  await preview.press(t("common.save"));
  await captureScreen("shot-early-question");
  await preview.press(t("common.yes"));
  await preview.press(t("shot.log"));
  await preview.press(t("common.save"));
  await captureScreen("shot-same-day");
});

defineScenario("failures", async (preview, captureScreen) => {
  const { t } = preview;
  await preview.open("fixture=overdue&fault=write");
  await preview.press(t("shot.log"));
  await preview.press(t("common.save"));
  await captureScreen("shot-save-failed");
  await preview.open("fault=open");
  await captureScreen("database-error");
});
