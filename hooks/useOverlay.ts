import { createContext, useContext } from "react";

export type DialogRequest<Value> = {
  title: string;
  message?: string;
  actions: {
    label: string;
    value: Value;
    variant: "primary" | "tonal" | "danger";
  }[];
  /** Disables the actions for a moment, so that a double tap on a previous dialog cannot confirm. */
  isDelayed?: boolean;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
};

export type OptionRequest<Value> = {
  title: string;
  options: { label: string; value: Value }[];
  selectedValue: Value;
};

/** Both methods resolve with the chosen value, or with `null` if the user cancels. */
export type Overlay = {
  showDialog: <Value>(request: DialogRequest<Value>) => Promise<Value | null>;
  showOptions: <Value>(request: OptionRequest<Value>) => Promise<Value | null>;
};

export const OverlayContext = createContext<Overlay | null>(null);

export const useOverlay = (): Overlay => {
  const overlay = useContext(OverlayContext);
  if (overlay === null)
    throw new Error("useOverlay requires an OverlayLayer ancestor");
  return overlay;
};
