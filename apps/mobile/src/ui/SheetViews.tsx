import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius, space } from "../theme";
import { DialogHeader } from "./DialogHeader";
import { Pressable } from "./Pressable";
import { useToastsClearOf } from "./toast-place";
import { useDismiss } from "./use-dismiss";

export interface SheetProps {
  open: boolean;
  onClose(): void;
  title: string;
  /** No side padding and no gaps, for full-width rows. */
  flush?: boolean;
  /** Drawn at the app's root, so it sees the app's contexts but not those of its screen. */
  children: ReactNode;
}

export function Sheet({ open, title, onClose, flush, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Portal>
      <Frame title={title} onClose={onClose}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <DialogHeader title={title} onClose={onClose} />
          <View style={[!flush && styles.padded, { paddingBottom: insets.bottom + space.lg }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </Frame>
    </Portal>
  );
}

type Titled = Pick<SheetProps, "title" | "onClose">;

export interface ListSheetProps<Item> extends Titled {
  header?: ReactNode;
  items: Item[];
  renderRow(item: Item): ReactElement;
}

/** A sheet of rows, open while it is mounted. Only the rows in view are rendered. */
export function ListSheet<Item extends { id: string }>({
  header,
  items,
  renderRow,
  ...titled
}: ListSheetProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <Portal>
      <Frame {...titled}>
        <BottomSheetFlatList
          data={items}
          renderItem={({ item }: { item: Item }) => renderRow(item)}
          windowSize={3}
          ListHeaderComponent={
            <>
              <DialogHeader {...titled} />
              {header}
            </>
          }
          contentContainerStyle={{ paddingBottom: insets.bottom + space.lg }}
        />
      </Frame>
    </Portal>
  );
}

function Frame({ onClose, title, children }: Titled & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  useDismiss(onClose);
  useToastsClearOf("body");
  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + space.xxl}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

// The library's own tap would close the sheet on the second half of the double tap that opened it.
function Backdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      opacity={0.4}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

// The library's own background and handle read out untranslated labels.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  padded: { gap: space.md, paddingHorizontal: space.lg },
}));
