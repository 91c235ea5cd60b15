import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useTheme } from "../theme";
import { ListRow, type ListRowProps } from "./ListRow";

/** A radio button as a row, or a checkbox when `multiple`. */
export function ChoiceRow(props: ListRowProps & { checked: boolean; multiple?: boolean }) {
  const { checked, multiple, ...row } = props;
  const { colors } = useTheme();
  const [Off, On] = multiple ? [Square, SquareCheck] : [Circle, CircleCheck];
  return (
    <ListRow
      {...row}
      role={multiple ? "checkbox" : "radio"}
      repeatable={multiple}
      aria-checked={checked}
      selected={checked}
      trailing={checked ? <On color={colors.accentText} /> : <Off color={colors.outline} />}
    />
  );
}
