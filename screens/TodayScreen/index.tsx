import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { LastShotText } from "../../components/LastShotText";
import { TabHeader } from "../../components/pages/TabHeader";
import { TabPage } from "../../components/pages/TabPage";
import { TabScrollView } from "../../components/pages/TabScrollView";
import { ReminderNotice } from "../../components/ReminderNotice";
import { getRecordedDateTime } from "../../domain/timeZone";
import { useToday } from "../../hooks/useCurrentTime";
import {
  useActiveMedicine,
  useLastInjection,
  useNextShot,
} from "../../hooks/useRoutine";
import { useReminderStore, useRoutineStore } from "../../hooks/useStores";
import { useTheme } from "../../hooks/useTheme";
import { selectIsReminderBlocked } from "../../store/reminderStore";
import { MedicineChip } from "./components/MedicineChip";
import { NextShotCard } from "./components/NextShotCard";
import { NextSiteCard } from "./components/NextSiteCard";
import { WeekStrip } from "./components/WeekStrip";
import { WeightCard } from "./components/WeightCard";

export const TodayScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const today = useToday();
  const medicine = useActiveMedicine();
  const nextShot = useNextShot();
  const lastInjection = useLastInjection();
  const isReminderOn = useRoutineStore(
    (state) => state.schedule?.enabled === true,
  );
  const hasReminderNotice =
    useReminderStore(selectIsReminderBlocked) && isReminderOn;

  const header = (
    <TabHeader
      title={t("today.title")}
      action={medicine && <MedicineChip medicine={medicine} />}
    >
      <WeekStrip nextShotDate={nextShot?.date} />
    </TabHeader>
  );

  if (medicine === null || nextShot === null) {
    return (
      <TabPage>
        <TabScrollView header={header}>
          <EmptyState
            illustration="calendar"
            title={t("today.noMedicineTitle")}
            message={t("today.noMedicineMessage")}
            action={{
              label: t("today.setUp"),
              onPress: () => navigation.navigate("Setup"),
            }}
          />
        </TabScrollView>
      </TabPage>
    );
  }

  const isLoggedToday =
    lastInjection !== null && getRecordedDateTime(lastInjection).date === today;
  const footer = (
    <>
      {!isLargeText && <LastShotText isCentered />}
      <Button
        label={t("shot.log")}
        icon="add"
        variant={isLoggedToday ? "tonal" : "primary"}
        onPress={() => navigation.navigate("Shot")}
      />
    </>
  );

  return (
    <TabPage footer={footer}>
      <TabScrollView header={header}>
        <NextShotCard nextShot={nextShot} isLoggedToday={isLoggedToday} />
        {hasReminderNotice && <ReminderNotice />}
        {isLargeText && <LastShotText isCentered />}
        <NextSiteCard />
        <WeightCard />
      </TabScrollView>
    </TabPage>
  );
};
