import { type PropsWithChildren, type ReactNode, useState } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useKeyboardScroll } from "../../hooks/useKeyboardScroll";
import { useThemedStyles } from "../../hooks/useTheme";
import { SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import { ToastHost } from "../overlays/ToastHost";

type Props = PropsWithChildren<{
  header: ReactNode;
  footer?: ReactNode;
  isModal: boolean;
}>;

/** A fixed header, scrolling content, and a footer that stays above the keyboard. */
export const FormLayout = ({ header, footer, isModal, children }: Props) => {
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const [pageHeight, setPageHeight] = useState(windowHeight);
  const { scrollRef, contentRef, isKeyboardVisible, scrollToFocusedInput } =
    useKeyboardScroll();
  const styles = useThemedStyles(buildStyles);

  // An iOS modal is a sheet that starts below the status bar.
  const isSheet = isModal && Platform.OS === "ios";
  const paddingTop = isSheet ? SPACING.lg : insets.top + SPACING.sm;
  const paddingBottom = isKeyboardVisible
    ? SPACING.sm
    : Math.max(insets.bottom, SPACING.lg);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isSheet ? windowHeight - pageHeight : 0}
      onLayout={
        isSheet
          ? (event) => setPageHeight(event.nativeEvent.layout.height)
          : undefined
      }
      style={styles.page}
    >
      <View style={[styles.header, { paddingTop }]}>{header}</View>
      <View style={styles.body}>
        <ScrollView
          ref={scrollRef}
          onLayout={scrollToFocusedInput}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.container}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, !footer && { paddingBottom }]}
          >
            {children}
          </View>
        </ScrollView>
        <ToastHost />
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    header: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
    body: { flex: 1 },
    container: { flexGrow: 1 },
    content: {
      flexGrow: 1,
      gap: SPACING.lg,
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.sm,
    },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.sm,
    },
  });
