import { type PropsWithChildren, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { LayoutDirection } from "../../types/preferences";

// The last rule keeps the layout of a covered screen, as a phone does.
const PREVIEW_CSS = `
  body { background: light-dark(#d0d8cc, #050705); }
  #root { max-width: 430px; margin: 0 auto; }
  #root * { font-family: -apple-system, Inter, Roboto, "Noto Sans Arabic", system-ui, sans-serif; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  [role="switch"] [aria-hidden] > div > div:nth-child(2) { background-color: #fff !important; }
  #root [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

/** React Native resolves a Text's textAlign "left" to the layout's start; the browser does not. */
const buildTextAlignCss = (): string =>
  Array.from(document.styleSheets)
    .flatMap((sheet) => Array.from(sheet.cssRules))
    .filter(
      (rule): rule is CSSStyleRule =>
        rule instanceof CSSStyleRule && rule.style.textAlign === "left",
    )
    .map(
      (rule) =>
        `[data-direction="rtl"] ${rule.selectorText} { text-align: right; }`,
    )
    .join("\n");

/** Shows the app in a phone-width column, and gives react-native-web the `dir` that it needs. */
export const PreviewFrame = ({ children }: PropsWithChildren) => {
  const [direction, setDirection] = useState<LayoutDirection>("ltr");

  useLayoutEffect(() => {
    const style = document.head.appendChild(document.createElement("style"));
    style.textContent = PREVIEW_CSS + buildTextAlignCss();

    const copyDirection = (appRoot: HTMLElement): void => {
      document.body.dataset.direction = appRoot.style.direction;
      setDirection(appRoot.style.direction === "rtl" ? "rtl" : "ltr");
    };

    // The app's root view is the first element with a direction style. Once it exists, only its
    // style attribute is observed.
    const observer = new MutationObserver(() => {
      const appRoot = document.querySelector<HTMLElement>(
        '#root [style*="direction"]',
      );
      if (appRoot === null) return;
      observer.disconnect();
      observer.observe(appRoot, { attributeFilter: ["style"] });
      copyDirection(appRoot);
    });
    observer.observe(document.body, { childList: true, subtree: true });
    return () => observer.disconnect();
  }, []);

  return (
    <View {...{ dir: direction }} style={styles.frame}>
      {children}
    </View>
  );
};

// The textAlign rule must exist before buildTextAlignCss runs; it has no effect on this view.
const styles = StyleSheet.create({ frame: { flex: 1, textAlign: "left" } });
