import { useScrollToTop } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/metrics";

type Props = PropsWithChildren<{ header: ReactNode }>;

export const TabScrollView = ({ header, children }: Props) => {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.container}>
      {header}
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
