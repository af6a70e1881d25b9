import { StyleSheet, Text, type TextProps } from "react-native";
import { useTheme, useThemedStyles } from "../hooks/useTheme";
import type { ColorName } from "../theme/palettes";
import type { Theme } from "../theme/theme";
import type { TextVariant } from "../theme/typography";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export const AppText = ({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...textProps
}: Props) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);

  return (
    <Text
      // The theme's typography already includes the system text size.
      allowFontScaling={false}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
};

const buildStyles = ({ typography, direction }: Theme) =>
  StyleSheet.create({
    ...typography,
    // For Text, React Native resolves "left" to the start of the layout direction.
    base: {
      textAlign: "left",
      writingDirection: direction,
      fontVariant: ["tabular-nums"],
    },
    centered: { textAlign: "center" },
  });
