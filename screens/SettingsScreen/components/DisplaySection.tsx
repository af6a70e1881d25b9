import { useTranslation } from "react-i18next";
import type { IconName } from "../../../components/icons";
import {
  APPEARANCE_PREFERENCES,
  LANGUAGE_PREFERENCES,
  NUMERAL_PREFERENCES,
} from "../../../constants/preferences";
import { WEIGHT_UNITS } from "../../../constants/units";
import { useOverlay } from "../../../hooks/useOverlay";
import { usePreferenceStore, useToastStore } from "../../../hooks/useStores";
import type { Preferences } from "../../../types/preferences";
import { type SettingsRow, SettingsSection } from "./SettingsSection";

type DisplayKey = "numerals" | "weightUnit" | "language" | "appearance";

export const DisplaySection = () => {
  const { t } = useTranslation();
  const { showOptions } = useOverlay();
  const { preferences, updatePreferences } = usePreferenceStore(
    (state) => state,
  );
  const showToast = useToastStore((state) => state.showToast);

  const getOptionLabel = (value: Preferences[DisplayKey]): string =>
    t(`settings.options.${value}`);

  const createRow = <Key extends DisplayKey>(
    key: Key,
    icon: IconName,
    values: readonly Preferences[Key][],
  ): SettingsRow => {
    const title = t(`settings.${key as DisplayKey}`);
    const handlePress = async (): Promise<void> => {
      const options = values.map((value) => ({
        label: getOptionLabel(value),
        value,
      }));
      const value = await showOptions({
        title,
        options,
        selectedValue: preferences[key],
      });
      if (value === null) return;
      await updatePreferences({ [key]: value }).catch(() =>
        showToast({ message: t("settings.saveFailed"), isError: true }),
      );
    };
    return {
      icon,
      title,
      value: getOptionLabel(preferences[key]),
      onPress: handlePress,
    };
  };

  return (
    <SettingsSection
      title={t("settings.display")}
      rows={[
        createRow("numerals", "numerals", NUMERAL_PREFERENCES),
        createRow("weightUnit", "weight", WEIGHT_UNITS),
        createRow("language", "language", LANGUAGE_PREFERENCES),
        createRow("appearance", "appearance", APPEARANCE_PREFERENCES),
      ]}
    />
  );
};
