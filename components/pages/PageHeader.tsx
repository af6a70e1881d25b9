import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";

type Props = { title: string; isModal: boolean };

export const PageHeader = ({ title, isModal }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {!isModal && (
        <IconButton
          label={t("common.back")}
          icon="back"
          onPress={navigation.goBack}
        />
      )}
      <AppText
        accessibilityRole="header"
        variant="pageTitle"
        style={styles.title}
      >
        {title}
      </AppText>
      {isModal && (
        <IconButton
          label={t("common.close")}
          icon="close"
          onPress={navigation.goBack}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
