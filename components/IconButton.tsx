import { StyleSheet } from "react-native";
import { useThemedStyles } from "../hooks/useTheme";
import { RADIUS } from "../theme/metrics";
import type { Theme } from "../theme/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isPlain?: boolean;
  isDisabled?: boolean;
};

export const IconButton = ({
  label,
  icon,
  onPress,
  isPlain = false,
  isDisabled,
}: Props) => {
  const styles = useThemedStyles(buildStyles);

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, !isPlain && styles.filled]}
    >
      <Icon name={icon} />
    </Touchable>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.full,
    },
    filled: { backgroundColor: colors.field },
  });
