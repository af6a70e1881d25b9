import { defineScenario } from "./capture";

defineScenario("History", async (preview, captureScreen) => {
  const { t } = preview;
  await preview.open("fixture=free");
  await preview.press(t("history.title"), "tab");
  await captureScreen("history");
  await preview.press(t("history.filters.shots"), "radio");
  await preview.press(t("sites.names.ABD_L"));
  await captureScreen("shot-edit");
  await preview.fill(t("form.note"), "New pen");
  await preview.press(t("common.close"));
  await captureScreen("shot-discard");
  await preview.press(t("form.keepEditing"));
  await preview.press(t("shot.delete"));
  await captureScreen("shot-delete");
  await preview.press(t("common.delete"));
  await captureScreen("history-undo");
});

defineScenario("empty and locked tabs", async (preview, captureScreen) => {
  for (const fixture of ["new", "locked"]) {
    await preview.open(`fixture=${fixture}`);
    await preview.press(preview.t("history.title"), "tab");
    await captureScreen(`history-${fixture}`);
    await preview.press(preview.t("weight.title"), "tab");
    await captureScreen(`weight-${fixture}`);
  }
});

defineScenario("Weight", async (preview, captureScreen) => {
  const { t, page } = preview;
  await preview.open("fixture=free");
  await preview.press(t("weight.title"), "tab");
  await captureScreen("weight");
  await page.getByRole("slider").click();
  await captureScreen("weight-point");
  for (const fixture of ["plus", "large"]) {
    await preview.open(`fixture=${fixture}`);
    await preview.press(t("weight.title"), "tab");
    await preview.press(t("history.filters.all"), "radio");
    await captureScreen(`weight-all-${fixture}`);
  }
});

defineScenario("first weights", async (preview, captureScreen) => {
  const { t, page } = preview;
  const addWeight = async (value: string): Promise<void> => {
    await preview.press(t("weight.add"));
    await preview.fill(t("weight.title"), value);
    await preview.press(t("units.kg"), "radio");
    await preview.press(t("common.save"));
  };
  await preview.open("fixture=new");
  await preview.press(t("weight.title"), "tab");
  await addWeight("9");
  await captureScreen("weight-form-invalid");
  await preview.fill(t("weight.title"), "90");
  await preview.press(t("common.save"));
  await captureScreen("weight-one-point");
  await preview.open("", "2027-01-20T10:00:00Z");
  await preview.press(t("weight.title"), "tab");
  await addWeight("90");
  await captureScreen("weight-equal-points");
  await preview.open("", "2027-03-01T10:00:00Z");
  await preview.press(t("weight.title"), "tab");
  await page.getByRole("radio").first().click();
  await captureScreen("weight-empty-range");
});

defineScenario("Settings", async (preview, captureScreen) => {
  const { t } = preview;
  await preview.open("fixture=free");
  await preview.press(t("settings.title"), "tab");
  await captureScreen("settings");
  await preview.press(t("settings.numerals"));
  await captureScreen("settings-numerals");
  await preview.press(t("common.close"));
  for (const [name, title] of Object.entries({
    reminder: t("reminder.title"),
    sites: t("sites.title"),
    about: t("about.title"),
  })) {
    await preview.press(title);
    await captureScreen(`settings-${name}`);
    await preview.press(t("common.back"));
  }
  await preview.press(t("privacy.title"));
  await captureScreen("settings-privacy");
});

defineScenario("Settings dialogs", async (preview, captureScreen) => {
  const { t } = preview;
  await preview.open("fixture=free");
  await preview.press(t("settings.title"), "tab");
  await preview.press(t("medicine.name"));
  await captureScreen("settings-medicine");
  await preview.fill(t("medicine.name"), "Semaglutide");
  await preview.press(t("common.save"));
  await captureScreen("settings-medicine-rename");
  await preview.press(t("medicine.startNew"));
  await preview.press(t("deleteAll.title"));
  await captureScreen("delete-all-1");
  await preview.press(t("deleteAll.first.action"));
  await captureScreen("delete-all-2");
});
