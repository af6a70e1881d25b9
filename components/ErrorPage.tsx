import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { SPACING } from "../theme/metrics";
import { EmptyState } from "./EmptyState";

type Props = {
  reason: "failed" | "unsupportedSchema" | "crashed";
  onRetry: () => void;
};

export const ErrorPage = ({ reason, onRetry }: Props) => {
  const { t } = useTranslation();
  const title = t(`appErrors.${reason}.title`);
  useAnnouncement(title);

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="storage"
          title={title}
          message={t(`appErrors.${reason}.message`)}
          action={{ label: t("common.retry"), onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
