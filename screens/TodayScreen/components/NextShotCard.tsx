import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { countDaysBetween, getIsoWeekday } from "../../../domain/calendar";
import { isOverdue, type Occurrence } from "../../../domain/schedule";
import { useToday } from "../../../hooks/useCurrentTime";
import { useFormatters } from "../../../hooks/useFormatters";
import { useDeviceStore } from "../../../hooks/useStores";
import { SPACING } from "../../../theme/metrics";
import { CountdownRing } from "./CountdownRing";
import { SummaryCard } from "./SummaryCard";

type Props = { nextShot: Occurrence; isLoggedToday: boolean };

export const NextShotCard = ({ nextShot, isLoggedToday }: Props) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dayCount = countDaysBetween(useToday(), nextShot.date);
  const isShotOverdue = useDeviceStore((state) =>
    isOverdue(nextShot, state.now),
  );

  // The overdue card states the date and nothing else: the app gives no missed-dose advice.
  if (isShotOverdue) {
    return (
      <Card color="warningContainer" style={styles.row}>
        <Icon name="overdue" color="warning" size="lg" />
        <AppText variant="button" color="warning" style={styles.message}>
          {t("today.overdue", {
            date: formatters.formatWeekdayDate(nextShot.date, "long"),
          })}
        </AppText>
      </Card>
    );
  }

  const relativeDay = [t("date.today"), t("date.tomorrow")][dayCount];
  const weekday = formatters.formatWeekday(
    getIsoWeekday(nextShot.date),
    "long",
  );
  const date = relativeDay
    ? formatters.formatWeekdayDate(nextShot.date, "long")
    : formatters.formatDate(nextShot.date, "long");

  return (
    <>
      {isLoggedToday && (
        <Card color="accentContainer" style={[styles.row, styles.slim]}>
          <Icon name="checked" color="onAccentContainer" />
          <AppText
            variant="bodyStrong"
            color="onAccentContainer"
            style={styles.message}
          >
            {t("today.loggedToday")}
          </AppText>
        </Card>
      )}
      <SummaryCard
        label={t("today.nextShot")}
        value={relativeDay ?? weekday}
        detail={formatters.joinList(date, formatters.formatTime(nextShot.time))}
        drawingLabel={
          relativeDay ? undefined : t("date.inDays", { count: dayCount })
        }
      >
        <CountdownRing dayCount={dayCount} />
      </SummaryCard>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  slim: { paddingVertical: SPACING.md },
  message: { flex: 1 },
});
