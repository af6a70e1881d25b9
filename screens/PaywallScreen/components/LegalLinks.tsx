import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { TERMS_URL } from "../../../constants/billing";
import { useOpenLink } from "../../../hooks/useOpenLink";
import { SPACING } from "../../../theme/metrics";

type Props = {
  /** `null` where there is no store, which also hides the store's terms. */
  onRestore: (() => void) | null;
  isBusy: boolean;
};

export const LegalLinks = ({ onRestore, isBusy }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();

  return (
    <View style={styles.row}>
      {onRestore && (
        <>
          <Button
            label={t("plus.restore")}
            variant="text"
            size="small"
            isBusy={isBusy}
            onPress={onRestore}
          />
          <Button
            label={t("plus.terms")}
            variant="text"
            size="small"
            onPress={() => openLink(() => Linking.openURL(TERMS_URL))}
          />
        </>
      )}
      <Button
        label={t("privacy.title")}
        variant="text"
        size="small"
        onPress={() => navigation.navigate("Privacy")}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginVertical: -SPACING.sm,
  },
});
