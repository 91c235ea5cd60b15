import { createContext, use, useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { makeStyles, radius, space, useLargeText } from "../theme";
import { Button } from "./Button";
import { Pressable } from "./Pressable";
import { Text } from "./Text";
import { useDismiss } from "./use-dismiss";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Asked = Question & { answer(confirmed: boolean): void };

const ConfirmContext = createContext(async (_question: Question) => false);

/** `if (await confirm({ title, confirmLabel })) …` */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Asked | null>(null);
  const confirm = useCallback((question: Question) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => {
      const answer = (confirmed: boolean) => {
        setAsked(null);
        resolve(confirmed);
      };
      setAsked((earlier) => {
        if (!earlier) return { ...question, answer };
        // A double tap asks twice, and must not act twice.
        resolve(false);
        return earlier;
      });
    });
  }, []);
  return (
    <ConfirmContext value={confirm}>
      <View aria-hidden={asked !== null} style={{ flex: 1 }}>
        {children}
      </View>
      {asked && <Dialog {...asked} />}
    </ConfirmContext>
  );
}

function Dialog({ title, message, confirmLabel, cancelLabel, destructive, answer }: Asked) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLarge = useLargeText();
  const cancel = () => answer(false);
  useDismiss(cancel);
  return (
    <View role="alertdialog" aria-modal aria-label={title} style={styles.backdrop}>
      <Pressable aria-hidden tabIndex={-1} onPress={cancel} style={StyleSheet.absoluteFill} />
      <View style={[styles.dialog, isLarge && styles.wide]}>
        {/* Only the question scrolls, so that both answers are always in sight. */}
        <ScrollView
          persistentScrollbar
          style={styles.scroller}
          contentContainerStyle={styles.question}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="secondaryText">{message}</Text> : null}
        </ScrollView>
        <View style={[styles.answers, isLarge && styles.ruled]}>
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            onPress={() => answer(true)}
          />
          <Button label={cancelLabel ?? t("common.cancel")} variant="secondary" onPress={cancel} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    justifyContent: "center",
    paddingVertical: 56,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    marginHorizontal: space.xxl,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  wide: { marginHorizontal: space.xs },
  scroller: { flexGrow: 0 },
  question: { gap: space.sm, padding: space.xl, paddingBottom: space.sm },
  answers: { gap: space.sm, padding: space.xl, paddingTop: space.md },
  ruled: { padding: space.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
