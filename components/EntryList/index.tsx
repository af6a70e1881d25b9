import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useEntryPages } from "../../hooks/useEntryPages";
import { useFormatters } from "../../hooks/useFormatters";
import { SIZE, SPACING } from "../../theme/metrics";
import type { EntryFilter } from "../../types/entries";
import { EmptyState } from "../EmptyState";
import { LoadingState } from "../LoadingState";
import { SectionTitle } from "../SectionTitle";
import { type DescribeEntry, EntryRow } from "./EntryRow";
import { buildListItems, type ListItem } from "./listItems";
import { LockedBanner } from "./LockedBanner";

type Props = {
  filter: EntryFilter;
  header: ReactElement;
  emptyState: ReactElement;
  /** Must be memoised. It is called for visible rows only. */
  describeEntry: DescribeEntry;
};

const KEEP_SCROLL_OFFSET = { disabled: true };

/** Entries by month, newest first, loaded in pages. A tap opens the entry's form. */
export const EntryList = ({
  filter,
  header,
  emptyState,
  describeEntry,
}: Props) => {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();
  const { loaded, hasFailed, retry, loadNextPage } = useEntryPages(filter);
  const items = useMemo(() => buildListItems(loaded?.entries ?? []), [loaded]);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if (item.type === "month") {
        return (
          <View style={[styles.inset, !item.isFirst && styles.spaced]}>
            <SectionTitle title={formatMonthYear(item.monthStart)} />
          </View>
        );
      }
      const { entry, olderEntry, isFirst, isLast } = item;
      return (
        <View style={styles.inset}>
          <EntryRow
            entry={entry}
            olderEntry={olderEntry}
            isFirst={isFirst}
            isLast={isLast}
            describeEntry={describeEntry}
          />
        </View>
      );
    },
    [describeEntry, formatMonthYear],
  );

  const renderFooter = (): ReactElement | null => {
    if (hasFailed) {
      return (
        <EmptyState
          illustration="storage"
          title={t("history.loadFailed")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      );
    }
    if (!loaded || loaded.hasMore)
      return <LoadingState label={t("common.loading")} />;
    if (loaded.lockedEntryCount > 0)
      return <LockedBanner lockedEntryCount={loaded.lockedEntryCount} />;
    return items.length === 0 ? emptyState : null;
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View
          style={[
            styles.inset,
            styles.footer,
            items.length > 0 && styles.spaced,
          ]}
        >
          {renderFooter()}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg },
  spaced: { paddingTop: SPACING.md },
  // Leaves room for a toast below the last row.
  footer: { paddingBottom: SIZE.field },
});
