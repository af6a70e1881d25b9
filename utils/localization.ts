import type { i18n } from "i18next";
import { getRecordedDateTime } from "../domain/timeZone";
import { computeWeightChange, roundWeight } from "../domain/weight";
import type { WeightPoint } from "../types/entries";
import type { DisplaySettings } from "../types/preferences";
import type { Dose, Injection, Medicine } from "../types/records";
import { createDateFormat } from "./dateFormat";
import { createNumberFormat } from "./numberFormat";
import { createTranslator } from "./translation";

export type Localization = {
  settings: DisplaySettings;
  translator: i18n;
  formatters: Formatters;
};

export type Formatters = ReturnType<typeof createFormatters>;

/** The only source of displayed numbers and dates: screens, reminder, widgets and PDF. */
const createFormatters = ({ t }: i18n, settings: DisplaySettings) => {
  const numbers = createNumberFormat(settings);
  const dates = createDateFormat(t, numbers, settings);
  const { weightUnit } = settings;
  const weightUnitLabel = t(`units.${weightUnit}`);

  const appendWeightUnit = (amount: string): string =>
    t("common.quantity", { amount, unit: weightUnitLabel });

  const formatWeightValue = (valueKg: number): string =>
    numbers.formatDecimal(roundWeight(valueKg, weightUnit), 1);

  const formatDose = ({ doseAmount, doseUnit }: Dose): string => {
    const amount = numbers.formatDecimal(doseAmount);
    return doseUnit === "units"
      ? t("units.doseUnits", { count: doseAmount, amount })
      : t("common.quantity", { amount, unit: t(`units.${doseUnit}`) });
  };

  const formatWeightChange = (startKg: number, endKg: number): string => {
    const change = computeWeightChange(startKg, endKg, weightUnit);
    if (change === 0) return t("weight.noChange");
    const amount = appendWeightUnit(numbers.formatDecimal(Math.abs(change), 1));
    return t(change < 0 ? "weight.decrease" : "weight.increase", { amount });
  };

  return {
    ...numbers,
    ...dates,
    formatDose,
    formatWeightValue,
    formatWeightChange,
    formatWeight: (valueKg: number): string =>
      appendWeightUnit(formatWeightValue(valueKg)),
    /** "−5.2 kg since 26 Oct", or `null` with fewer than two points. */
    formatWeightTrend: (points: WeightPoint[]): string | null => {
      const [first, last] = [points[0], points.at(-1)];
      if (!first || !last || first === last) return null;
      return t("weight.changeSince", {
        change: formatWeightChange(first.valueKg, last.valueKg),
        date: dates.formatDate(first.measuredAt),
      });
    },
    formatMedicine: (medicine: Medicine): string =>
      t("medicine.nameWithDose", {
        name: numbers.isolateUserText(medicine.name),
        dose: formatDose(medicine),
      }),
    /** "Wed 6 Jan, 08:04, Left abdomen" */
    formatShot: (injection: Injection): string =>
      dates.joinList(
        dates.formatDateTime(getRecordedDateTime(injection)),
        t(`sites.names.${injection.siteCode}`),
      ),
  };
};

export const createLocalization = (settings: DisplaySettings): Localization => {
  const translator = createTranslator(
    settings.language,
    createNumberFormat(settings).formatInteger,
  );
  return {
    settings,
    translator,
    formatters: createFormatters(translator, settings),
  };
};
