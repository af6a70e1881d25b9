import { StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { RADIUS, SIZE } from "../theme/metrics";
import { type Tone, TONES } from "../theme/palettes";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

type Props = {
  icon: IconName;
  tone?: Tone;
  /** On a surface of the same tone, the tile takes the card colour. */
  isOnTint?: boolean;
};

export const IconTile = ({
  icon,
  tone = "accent",
  isOnTint = false,
}: Props) => {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];

  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: colors[isOnTint ? "card" : container] },
      ]}
    >
      <Icon name={icon} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
