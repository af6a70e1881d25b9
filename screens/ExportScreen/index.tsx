import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ChoiceTile } from "../../components/ChoiceTile";
import { ErrorText } from "../../components/ErrorText";
import { Footnote } from "../../components/Footnote";
import { DateField } from "../../components/forms/DateField";
import { Field } from "../../components/forms/Field";
import { Page } from "../../components/pages/Page";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useFormatters } from "../../hooks/useFormatters";
import { useActivePlan } from "../../hooks/usePlus";
import { useStores } from "../../hooks/useStores";
import type { ExportFormat } from "../../store/fileActions";
import { SPACING } from "../../theme/metrics";
import { type Period, PERIODS, useExportRange } from "./useExportRange";

const FORMATS: ExportFormat[] = ["pdf", "csv"];

export const ExportScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFullDate } = useFormatters();
  const { fileActions } = useStores();
  const isPlus = useActivePlan() !== null;
  const {
    period,
    setPeriod,
    range,
    setCustomRange,
    entryCount,
    hasCountFailed,
  } = useExportRange();
  const [format, setFormat] = useState<ExportFormat>("pdf");
  const { runTask, isRunning, hasFailed } = useAsyncAction();
  const isReversed = range.startDate > range.endDate;

  const handleExport = (): void => {
    // Plus can expire while this screen is open.
    if (isPlus) void runTask(() => fileActions.shareExport(range, format));
    else
      navigation.dispatch(
        StackActions.replace("Paywall", { nextRoute: "Export" }),
      );
  };

  const getPeriodLabel = (value: Period): string =>
    typeof value === "number"
      ? t("date.monthCount", { count: value })
      : t(`export.periods.${value}`);

  const footer = (
    <>
      <ErrorText message={isReversed ? t("export.reversedRange") : null} />
      <ErrorText
        message={hasFailed || hasCountFailed ? t("export.failed") : null}
      />
      {!isReversed && entryCount !== undefined && (
        <AppText
          aria-live="polite"
          variant="label"
          color="secondaryText"
          isCentered
        >
          {entryCount === 0
            ? t("export.emptyRange")
            : t("export.entryCount", { count: entryCount })}
        </AppText>
      )}
      <Button
        label={
          isRunning ? t("export.working") : t(`export.formats.${format}.action`)
        }
        icon="share"
        isBusy={isRunning}
        isDisabled={isReversed || entryCount === 0}
        onPress={handleExport}
      />
    </>
  );

  return (
    <Page title={t("export.title")} footer={footer} isModal>
      <Field label={t("export.period")}>
        <SegmentedControl
          label={t("export.period")}
          options={PERIODS.map((value) => ({
            label: getPeriodLabel(value),
            value,
          }))}
          value={period}
          onChange={setPeriod}
        />
        {period !== "custom" && (
          <AppText variant="label" color="secondaryText" isCentered>
            {t("date.range", {
              start: formatFullDate(range.startDate),
              end: formatFullDate(range.endDate),
            })}
          </AppText>
        )}
      </Field>
      {period === "custom" && (
        <>
          <DateField
            formatValue={formatFullDate}
            label={t("export.from")}
            value={range.startDate}
            onChange={(startDate) => setCustomRange({ ...range, startDate })}
          />
          <DateField
            formatValue={formatFullDate}
            label={t("export.to")}
            value={range.endDate}
            onChange={(endDate) => setCustomRange({ ...range, endDate })}
          />
        </>
      )}
      <Field label={t("export.format")}>
        <View
          accessibilityRole="radiogroup"
          aria-label={t("export.format")}
          style={styles.formats}
        >
          {FORMATS.map((value) => (
            <ChoiceTile
              key={value}
              title={t(`export.formats.${value}.title`)}
              detail={t(`export.formats.${value}.detail`)}
              accessibilityRole="radio"
              isSelected={value === format}
              onPress={() => setFormat(value)}
            />
          ))}
        </View>
      </Field>
      <Footnote text={t("export.healthNote")} />
    </Page>
  );
};

const styles = StyleSheet.create({ formats: { gap: SPACING.sm } });
