import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, useEffect, useMemo } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import {
  useDeviceStore,
  useLocalizationStore,
  usePreferenceStore,
  useStores,
} from "../hooks/useStores";
import { ThemeContext } from "../hooks/useTheme";
import { createTheme } from "../theme/theme";

export const ThemeProvider = ({ children }: PropsWithChildren) => {
  const { device } = useStores().services;
  const systemScheme = useColorScheme();
  const appearance = usePreferenceStore(
    (state) => state.preferences.appearance,
  );
  const direction = useLocalizationStore((state) => state.settings.direction);
  const fontScale = useDeviceStore((state) => state.settings.fontScale);
  const isDark =
    (appearance === "system" ? systemScheme : appearance) === "dark";
  const theme = useMemo(
    () => createTheme(isDark, direction, fontScale),
    [isDark, direction, fontScale],
  );

  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {/* The direction style mirrors the layout without the restart that I18nManager needs. */}
      <View
        style={[
          styles.root,
          { direction, backgroundColor: theme.colors.background },
        ]}
      >
        {children}
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
