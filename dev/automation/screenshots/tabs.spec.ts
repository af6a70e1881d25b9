import { defineScenario } from "./capture";

defineScenario("History", async (preview, capture) => {
  const { t } = preview;
  await preview.open("fixture=free");
  await preview.press(t("history.title"), "tab");
  await capture("history");
  await preview.press(t("history.filters.shots"), "radio");
  await preview.press(t("sites.names.ABD_L"));
  await capture("shot-edit");
  await preview.fill(t("form.note"), "New pen");
  await preview.press(t("common.close"));
  await capture("shot-discard");
  await preview.press(t("form.keepEditing"));
  await preview.press(t("shot.delete"));
  await capture("shot-delete");
  await preview.press(t("common.delete"));
  await capture("history-undo");
});

defineScenario("empty and locked tabs", async (preview, capture) => {
  for (const fixture of ["new", "locked"]) {
    await preview.open(`fixture=${fixture}`);
    await preview.press(preview.t("history.title"), "tab");
    await capture(`history-${fixture}`);
    await preview.press(preview.t("weight.title"), "tab");
    await capture(`weight-${fixture}`);
  }
});

defineScenario("Weight", async (preview, capture) => {
  const { t, page } = preview;
  await preview.open("fixture=free");
  await preview.press(t("weight.title"), "tab");
  await capture("weight");
  await page.getByRole("slider").click();
  await capture("weight-point");
  for (const fixture of ["plus", "large"]) {
    await preview.open(`fixture=${fixture}`);
    await preview.press(t("weight.title"), "tab");
    await preview.press(t("history.filters.all"), "radio");
    await capture(`weight-all-${fixture}`);
  }
});

defineScenario("first weights", async (preview, capture) => {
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
  await capture("weight-form-invalid");
  await preview.fill(t("weight.title"), "90");
  await preview.press(t("common.save"));
  await capture("weight-one-point");
  await preview.open("", "2027-01-20T10:00:00Z");
  await preview.press(t("weight.title"), "tab");
  await addWeight("90");
  await capture("weight-equal-points");
  await preview.open("", "2027-03-01T10:00:00Z");
  await preview.press(t("weight.title"), "tab");
  await page.getByRole("radio").first().click();
  await capture("weight-empty-range");
});

defineScenario("Settings", async (preview, capture) => {
  const { t } = preview;
  await preview.open("fixture=free");
  await preview.press(t("settings.title"), "tab");
  await capture("settings");
  await preview.press(t("settings.numerals"));
  await capture("settings-numerals");
  await preview.press(t("common.close"));
  for (const [name, title] of Object.entries({
    reminder: t("reminder.title"),
    sites: t("sites.title"),
    about: t("about.title"),
  })) {
    await preview.press(title);
    await capture(`settings-${name}`);
    await preview.press(t("common.back"));
  }
  await preview.press(t("privacy.title"));
  await capture("settings-privacy");
});

defineScenario("Settings dialogs", async (preview, capture) => {
  const { t } = preview;
  await preview.open("fixture=free");
  await preview.press(t("settings.title"), "tab");
  await preview.press(t("medicine.name"));
  await capture("settings-medicine");
  await preview.fill(t("medicine.name"), "Semaglutide");
  await preview.press(t("common.save"));
  await capture("settings-medicine-rename");
  await preview.press(t("medicine.startNew"));
  await preview.press(t("deleteAll.title"));
  await capture("delete-all-1");
  await preview.press(t("deleteAll.first.action"));
  await capture("delete-all-2");
});
