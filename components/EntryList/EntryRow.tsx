import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { shallow } from "zustand/shallow";
import type { Entry } from "../../types/entries";
import { ListRow, type RowContent } from "../ListRow";

export type DescribeEntry = (
  entry: Entry,
  olderEntry: Entry | undefined,
) => RowContent;

type Props = {
  entry: Entry;
  olderEntry: Entry | undefined;
  isFirst: boolean;
  isLast: boolean;
  describeEntry: DescribeEntry;
};

// A reload creates new objects for unchanged records, so records are compared by value.
const arePropsEqual = (previous: Props, next: Props): boolean =>
  previous.isFirst === next.isFirst &&
  previous.isLast === next.isLast &&
  previous.describeEntry === next.describeEntry &&
  shallow(previous.entry.record, next.entry.record) &&
  shallow(previous.olderEntry?.record, next.olderEntry?.record);

export const EntryRow = memo(function EntryRow({
  entry,
  olderEntry,
  isFirst,
  isLast,
  describeEntry,
}: Props) {
  const navigation = useNavigation();

  const handlePress = (): void =>
    entry.kind === "injection"
      ? navigation.navigate("Shot", { injection: entry.record })
      : navigation.navigate("WeightEntry", { weight: entry.record });

  return (
    <ListRow
      kind="entry"
      {...describeEntry(entry, olderEntry)}
      isFirst={isFirst}
      isLast={isLast}
      onPress={handlePress}
    />
  );
}, arePropsEqual);
