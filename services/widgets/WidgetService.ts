import type { WidgetSnapshot } from "./widgetSnapshot";

export type WidgetService = {
  /** Replaces the snapshot file, or removes it for `null`, and reloads the widgets. */
  publish: (snapshot: WidgetSnapshot | null) => Promise<void>;
};
