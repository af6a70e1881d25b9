import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { useTheme, useThemedStyles } from "../../../hooks/useTheme";
import { RADIUS, SPACING } from "../../../theme/metrics";
import type { Theme } from "../../../theme/theme";
import type { ChartLayout, Frame } from "../../../utils/chartLayout";

type Props = { layout: ChartLayout; frame: Frame; width: number };

/** The labels are Text over the Svg, because react-native-svg draws Arabic unjoined on Android. */
export const ChartLabels = ({ layout, frame, width }: Props) => {
  const { lineHeight } = useTheme().typography.gridLabel;
  const styles = useThemedStyles(buildStyles);
  const axisProps = {
    variant: "gridLabel",
    color: "secondaryText",
    isCentered: true,
    numberOfLines: 1,
  } as const;

  return (
    <>
      {layout.valueTicks.map(({ text, y }) => (
        <AppText
          key={text}
          {...axisProps}
          style={[
            styles.label,
            {
              left: frame.right + SPACING.xs,
              width: width - frame.right,
              top: y - lineHeight / 2,
            },
          ]}
        >
          {text}
        </AppText>
      ))}
      {layout.dateLabels.map((label) => (
        <AppText
          key={label.x}
          {...axisProps}
          style={[
            styles.label,
            { left: label.left, width: label.width, bottom: 0 },
          ]}
        >
          {label.text}
        </AppText>
      ))}
      {layout.doseLabels.map((label) => (
        <AppText
          key={label.x}
          {...axisProps}
          color="onAccentContainer"
          style={[
            styles.label,
            styles.dose,
            { left: label.left, width: label.width },
          ]}
        >
          {label.text}
        </AppText>
      ))}
    </>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    label: { position: "absolute" },
    dose: {
      top: 0,
      paddingVertical: SPACING.xxs,
      borderRadius: RADIUS.tile,
      backgroundColor: colors.accentContainer,
    },
  });
