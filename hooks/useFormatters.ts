import type { Formatters } from "../utils/localization";
import { useLocalizationStore } from "./useStores";

export const useFormatters = (): Formatters =>
  useLocalizationStore((state) => state.formatters);
