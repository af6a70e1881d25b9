import type { Preview } from "../preview";
import { defineScenario, getOutputPath } from "./capture";

const openSetting = async (
  preview: Preview,
  query: string,
  title: string,
): Promise<void> => {
  await preview.open(query);
  await preview.press(preview.t("settings.title"), "tab");
  await preview.press(title);
};

defineScenario("Paywall offers", async (preview, captureScreen) => {
  const { t, page } = preview;
  const queries = {
    "": "fixture=free",
    "-offline": "billing=offline",
    "-unavailable": "billing=unavailable",
    "-subscribed": "fixture=plus",
  };
  for (const [suffix, query] of Object.entries(queries)) {
    await openSetting(preview, query, t("plus.title"));
    await captureScreen(`paywall${suffix}`);
  }
  await openSetting(preview, "fixture=free&billing=slow", t("plus.title"));
  await captureScreen("paywall-loading");
  await page.getByText(t("plus.offerErrors.timeout.title")).waitFor();
  await captureScreen("paywall-timeout");
});

defineScenario("Paywall purchase", async (preview, captureScreen) => {
  const { t, page } = preview;
  await openSetting(preview, "fixture=free", t("plus.title"));
  await preview.press(t("plus.restore"));
  await captureScreen("paywall-nothing-to-restore");
  await page.evaluate(() => devInspector.setBillingMode("slow"));
  await preview.press(t("plus.startTrial"));
  await captureScreen("paywall-purchasing");
  for (const mode of ["cancelled", "failure", "pending"]) {
    await openSetting(preview, `billing=${mode}`, t("plus.title"));
    await preview.press(t("plus.startTrial"));
    await captureScreen(`paywall-${mode}`);
  }
});

defineScenario("Export", async (preview, captureScreen) => {
  const { t, page } = preview;
  await openSetting(preview, "fixture=plus&fault=share", t("export.title"));
  await captureScreen("export");
  await preview.press(t("export.formats.pdf.action"));
  await captureScreen("export-failed");
  await openSetting(preview, "fault=slowShare", t("export.title"));
  await preview.press(t("export.formats.pdf.action"));
  await captureScreen("export-working");
  await openSetting(preview, "", t("export.title"));
  await preview.press(t("export.periods.custom"), "radio");
  await preview.press(t("export.to"));
  await preview.press(t("date.previousYear"));
  await page
    .getByRole("button", {
      name: t("date.weekdays", { returnObjects: true }).long[0],
    })
    .first()
    .click();
  await captureScreen("export-reversed");
});

const printReport = async (preview: Preview, name: string): Promise<void> => {
  await preview.press(preview.t("export.periods.all"), "radio");
  await preview.page.waitForTimeout(500);
  const html = await preview.downloadFile(
    preview.t("export.formats.pdf.action"),
  );
  const printPage = await preview.page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({
    path: getOutputPath(`${name}.pdf`),
    preferCSSPageSize: true,
    printBackground: true,
  });
  await printPage.close();
};

defineScenario("report of two years", async (preview) => {
  await openSetting(preview, "fixture=plus", preview.t("export.title"));
  await printReport(preview, "report-2-years");
});

defineScenario("report of three entries", async (preview, captureScreen) => {
  const { t } = preview;
  await openSetting(preview, "fixture=new", t("export.title"));
  await preview.press(t("plus.startTrial"));
  await captureScreen("export-empty");
  for (const time of ["2027-01-13T08:05:00Z", "2027-01-20T08:10:00Z"]) {
    await preview.open("", time);
    await preview.press(t("shot.log"));
    await preview.fill(t("form.note"), '=1+1 <b>x</b>\nألم خفيف، "بسيط"');
    await preview.press(t("common.save"));
    await preview.page.getByText(t("today.loggedToday")).waitFor();
  }
  await preview.press(t("weight.title"));
  await preview.fill(t("weight.title"), "120");
  await preview.press(t("common.save"));
  await preview.press(t("settings.title"), "tab");
  await preview.press(t("export.title"));
  await printReport(preview, "report-3-entries");
});

defineScenario("backup and restore", async (preview, captureScreen) => {
  const { t } = preview;
  await openSetting(preview, "fixture=plus", t("backup.title"));
  await captureScreen("backup");
  const backup = await preview.downloadFile(t("backup.save"));
  await preview.press(t("common.back"));
  await preview.press(t("restore.title"));
  await captureScreen("restore");
  await preview.pickFile(
    t("restore.choose"),
    backup.replace('"doseUnit":"mg"', '"doseUnit":"g"'),
  );
  await captureScreen("restore-invalid");
  await preview.pickFile(t("restore.chooseAnother"), backup);
  await captureScreen("restore-contents");
  await preview.press(t("restore.restore"));
  await captureScreen("restore-confirm");
});
