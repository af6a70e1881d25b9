import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../hooks/useFormatters";
import {
  useActiveMedicine,
  useEnabledSiteCodes,
} from "../../../hooks/useRoutine";
import { useReminderStore, useRoutineStore } from "../../../hooks/useStores";
import { selectIsReminderBlocked } from "../../../store/reminderStore";
import { SettingsSection } from "./SettingsSection";

export const RoutineSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMedicine, formatWeekday, formatTime, joinList } =
    useFormatters();
  const medicine = useActiveMedicine();
  const schedule = useRoutineStore((state) => state.schedule);
  const siteCount = useEnabledSiteCodes().length;
  const isBlocked = useReminderStore(selectIsReminderBlocked);

  if (medicine === null || schedule === null) {
    return (
      <SettingsSection
        title={t("settings.routine")}
        rows={[
          {
            icon: "syringe",
            title: t("today.setUp"),
            onPress: () => navigation.navigate("Setup"),
          },
        ]}
      />
    );
  }

  const reminderValue =
    schedule.enabled && !isBlocked
      ? joinList(
          formatWeekday(schedule.weekday, "short"),
          formatTime(schedule.time),
        )
      : t("common.off");

  return (
    <SettingsSection
      title={t("settings.routine")}
      rows={[
        {
          icon: "syringe",
          title: t("medicine.name"),
          value: formatMedicine(medicine),
          onPress: () => navigation.navigate("Medicine"),
        },
        {
          icon: "bell",
          title: t("reminder.title"),
          value: reminderValue,
          onPress: () => navigation.navigate("Reminder"),
        },
        {
          icon: "sites",
          title: t("sites.title"),
          value: t("sites.enabledCount", { number: siteCount }),
          onPress: () => navigation.navigate("Sites"),
        },
      ]}
    />
  );
};
