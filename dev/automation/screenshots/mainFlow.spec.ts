import { defineScenario } from "./capture";

defineScenario("onboarding", async (preview, capture) => {
  const { t } = preview;
  await preview.open("fixture=empty");
  await capture("onboarding-1-empty");
  await preview.press(t("common.continue"));
  await capture("onboarding-1-errors");
  await preview.fill(t("medicine.name"), "Tirzepatide");
  await preview.fill(t("medicine.dose"), "5");
  await preview.press(t("common.continue"));
  await capture("onboarding-2");
  await preview.press(t("onboarding.allowNotifications"));
  await capture("onboarding-2-granted");
  await preview.press(t("common.continue"));
  await preview.press(t("sites.names.ARM_L"), "checkbox");
  await preview.press(t("sites.names.ARM_R"), "checkbox");
  await capture("onboarding-3");
  await preview.press(t("onboarding.finish"));
  await capture("today-first-day");
});

defineScenario(
  "onboarding with notifications denied",
  async (preview, capture) => {
    const { t } = preview;
    await preview.open("fixture=empty&permission=denied");
    await preview.fill(
      t("medicine.name"),
      "Compounded semaglutide with vitamin B12, from the clinic",
    );
    await preview.fill(t("medicine.dose"), "0.125");
    await preview.press(t("common.continue"));
    await preview.press(t("onboarding.allowNotifications"));
    await capture("onboarding-2-denied");
    await preview.press(t("common.continue"));
    await preview.press(t("onboarding.finish"));
    await capture("today-long-name");
  },
);

defineScenario("Today", async (preview, capture) => {
  await preview.open("fixture=free");
  await capture("today");
  await preview.open("", "2027-01-13T07:00:00Z");
  await capture("today-due");
  await preview.press(preview.t("shot.log"));
  await preview.press(preview.t("common.save"));
  await capture("today-logged");
  await preview.open("fixture=overdue&permission=denied");
  await capture("today-overdue");
  await preview.open("fixture=noMedicine");
  await capture("today-no-medicine");
});

defineScenario("Log Shot", async (preview, capture) => {
  const { t } = preview;
  await preview.open("fixture=free");
  await preview.press(t("shot.log"));
  await capture("shot");
  await preview.press(t("date.date"));
  await capture("shot-date");
  await preview.press(t("date.time"));
  await capture("shot-time");
  await preview.press(t("date.time"));
  await preview.page.getByRole("textbox").first().fill("0");
  await capture("shot-invalid-dose");
  await preview.page.getByRole("textbox").first().fill("7.5");
  await capture("shot-changed-dose");
  await preview.press(t("common.save"));
  await capture("shot-early-question");
  await preview.press(t("common.yes"));
  await preview.press(t("shot.log"));
  await preview.press(t("common.save"));
  await capture("shot-same-day");
});

defineScenario("failures", async (preview, capture) => {
  const { t } = preview;
  await preview.open("fixture=overdue&fault=write");
  await preview.press(t("shot.log"));
  await preview.press(t("common.save"));
  await capture("shot-save-failed");
  await preview.open("fault=open");
  await capture("database-error");
});
