import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { useFormatters } from "../../../hooks/useFormatters";
import { useThemedStyles } from "../../../hooks/useTheme";
import { RADIUS, SPACING } from "../../../theme/metrics";
import type { Theme } from "../../../theme/theme";
import type { Medicine } from "../../../types/records";

type Props = { medicine: Medicine };

export const MedicineChip = ({ medicine }: Props) => {
  const navigation = useNavigation();
  const label = useFormatters().formatMedicine(medicine);
  const styles = useThemedStyles(buildStyles);

  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate("Medicine")}
      style={styles.target}
    >
      <View style={styles.chip}>
        <AppText variant="labelStrong" color="onAccentContainer">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: { maxWidth: "100%", justifyContent: "center" },
    chip: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.button,
      backgroundColor: colors.accentContainer,
    },
  });
