import { createContext, useContext } from "react";
import { createTheme, type Theme } from "../theme/theme";

export const ThemeContext = createContext<Theme>(createTheme(false, "ltr", 1));

export const useTheme = (): Theme => useContext(ThemeContext);

type StyleFactory<Styles> = (theme: Theme) => Styles;

const stylesByTheme = new WeakMap<Theme, Map<StyleFactory<unknown>, unknown>>();

const resolveStyles = <Styles>(
  buildStyles: StyleFactory<Styles>,
  theme: Theme,
): Styles => {
  const stylesByFactory =
    stylesByTheme.get(theme) ?? new Map<StyleFactory<unknown>, unknown>();
  stylesByTheme.set(theme, stylesByFactory);
  if (!stylesByFactory.has(buildStyles))
    stylesByFactory.set(buildStyles, buildStyles(theme));
  return stylesByFactory.get(buildStyles) as Styles;
};

/** Runs `buildStyles` once for each theme, and shares the result between component instances. */
export const useThemedStyles = <Styles>(
  buildStyles: StyleFactory<Styles>,
): Styles => resolveStyles(buildStyles, useTheme());
