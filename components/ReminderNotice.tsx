import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOpenLink } from "../hooks/useOpenLink";
import { useReminderStore, useStores } from "../hooks/useStores";
import { SPACING } from "../theme/metrics";
import type { ColorName } from "../theme/palettes";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = { color?: ColorName };

/** Says that a reminder cannot arrive. It offers the system prompt if it can, else system settings. */
export const ReminderNotice = ({ color }: Props) => {
  const { t } = useTranslation();
  const { reminders } = useStores().services;
  const canPrompt = useReminderStore(
    (state) => state.permission === "undetermined",
  );
  const requestPermission = useReminderStore(
    (state) => state.requestPermission,
  );
  const openLink = useOpenLink();

  const message = t(canPrompt ? "reminder.promptNotice" : "reminder.offNotice");
  const actionLabel = t(
    canPrompt ? "reminder.promptNoticeLink" : "reminder.offNoticeLink",
  );

  return (
    <Touchable
      label={`${message} ${actionLabel}`}
      accessibilityRole={canPrompt ? "button" : "link"}
      onPress={
        canPrompt
          ? requestPermission
          : () => openLink(() => reminders.openNotificationSettings())
      }
    >
      <Card color={color} style={styles.card}>
        <Icon name="bellOff" color="secondaryText" />
        <AppText variant="label" color="secondaryText" style={styles.message}>
          {message}{" "}
          <AppText variant="labelStrong" color="accent" style={styles.link}>
            {actionLabel}
          </AppText>
        </AppText>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
  link: { textDecorationLine: "underline" },
});
