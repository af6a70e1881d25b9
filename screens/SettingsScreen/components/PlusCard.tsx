import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { IconText } from "../../../components/IconText";
import { Touchable } from "../../../components/Touchable";
import { useFormatters } from "../../../hooks/useFormatters";
import { useActivePlan } from "../../../hooks/usePlus";

export const PlusCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { joinList } = useFormatters();
  const plan = useActivePlan();
  const title = t("plus.title");
  const message = plan ? t(`plus.activePlan.${plan}`) : t("plus.summary");

  return (
    <Touchable
      label={joinList(title, message)}
      onPress={() => navigation.navigate("Paywall")}
    >
      <Card color="accentContainer" style={styles.card}>
        <View aria-hidden style={styles.content}>
          <IconText icon="plus" title={title} message={message} isOnTint />
        </View>
        <Icon name="forward" color="secondaryText" size="sm" />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1 },
});
