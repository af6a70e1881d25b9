import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { useThemedStyles } from "../../hooks/useTheme";
import { SIZE, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import type { WeightUnit } from "../../types/preferences";
import type { DoseUnit } from "../../types/records";
import { SegmentedControl } from "../SegmentedControl";
import { Field } from "./Field";
import { TextBox } from "./TextBox";

type Props<Unit> = {
  label: string;
  text: string;
  onTextChange: (text: string) => void;
  units: readonly Unit[];
  unit: Unit;
  /** Changing the unit never converts the amount. */
  onUnitChange: (unit: Unit) => void;
  errorMessage: string | null;
  autoFocus?: boolean;
  inputRef: Ref<TextInput>;
};

export const AmountField = <Unit extends DoseUnit | WeightUnit>({
  label,
  text,
  onTextChange,
  units,
  unit,
  onUnitChange,
  errorMessage,
  autoFocus,
  inputRef,
}: Props<Unit>) => {
  const { t } = useTranslation();
  const { convertDigits } = useFormatters();
  const styles = useThemedStyles(buildStyles);
  const getUnitLabel = (value: DoseUnit | WeightUnit): string =>
    t(`units.${value}`);

  return (
    <Field label={label} errorMessage={errorMessage}>
      <View style={styles.row}>
        <View style={styles.amount}>
          <TextBox
            ref={inputRef}
            label={label}
            value={convertDigits(text)}
            onChangeText={(typedText) => onTextChange(convertDigits(typedText))}
            inputMode="decimal"
            autoFocus={autoFocus}
            hasError={errorMessage !== null}
            isAmount
          />
        </View>
        <View style={styles.units}>
          <SegmentedControl
            label={t("units.label")}
            options={units.map((value) => ({
              label: getUnitLabel(value),
              value,
            }))}
            value={unit}
            onChange={onUnitChange}
          />
        </View>
      </View>
    </Field>
  );
};

const buildStyles = ({ textScale }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
    amount: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: SIZE.minWidth.amount * textScale,
    },
    units: {
      flexGrow: 2,
      flexShrink: 1,
      flexBasis: SIZE.minWidth.unitControl * textScale,
    },
  });
