import {
  type AccessibilityRole,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { OPACITY, PRESSED_SCALE, SIZE } from "../theme/metrics";

type Props = Omit<PressableProps, "style" | "role" | "aria-label"> & {
  /** The accessible name, which every control must have. */
  label: string;
  accessibilityRole?: AccessibilityRole;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a name, a role, the minimum target size and press feedback. */
export const Touchable = ({
  label,
  accessibilityRole = "button",
  style,
  disabled,
  ...pressableProps
}: Props) => {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      aria-label={label}
      accessibilityRole={accessibilityRole}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget },
  pressed: { opacity: OPACITY.pressed },
  shrunk: { transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: OPACITY.disabled },
});
