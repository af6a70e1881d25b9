import { View } from "react-native";
import { ListRow, type RowContent } from "../../../components/ListRow";
import { SectionTitle } from "../../../components/SectionTitle";

export type SettingsRow = RowContent & { onPress: () => void };

type Props = { title: string; rows: SettingsRow[] };

export const SettingsSection = ({ title, rows }: Props) => (
  <View>
    <SectionTitle title={title} />
    {rows.map((row, index) => (
      <ListRow
        key={row.icon}
        kind="setting"
        {...row}
        isFirst={index === 0}
        isLast={index === rows.length - 1}
      />
    ))}
  </View>
);
