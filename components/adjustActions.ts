import type { AccessibilityActionEvent } from "react-native";

/** The screen reader actions of a control with the "adjustable" role. */
export const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export const getAdjustStep = ({
  nativeEvent,
}: AccessibilityActionEvent): number =>
  nativeEvent.actionName === "increment" ? 1 : -1;
