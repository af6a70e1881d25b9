import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { ICON_SIZE } from "../theme/metrics";
import type { ColorName } from "../theme/palettes";
import { DIRECTIONAL_ICONS, type IconName, ICONS } from "./icons";

type Props = {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof ICON_SIZE;
};

// Memoised, because an SVG is the most expensive part of a row or a button to render.
export const Icon = memo(function Icon({
  name,
  color = "text",
  size = "md",
}: Props) {
  const { colors, direction } = useTheme();
  const Glyph = ICONS[name];
  const isMirrored = direction === "rtl" && DIRECTIONAL_ICONS.includes(name);

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph color={colors[color]} size={ICON_SIZE[size]} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
