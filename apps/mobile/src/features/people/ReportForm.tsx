import { MAX_REPORT_LENGTH, REPORT_REASONS, type Person, type ReportReason } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../client-context";
import { space } from "../../theme";
import { Banner, Button, ChoiceRow, SheetField, useErrorText, useToast } from "../../ui";

export function ReportForm({ person, onSent }: { person: Person; onSent(): void }) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const toast = useToast();
  const errorText = useErrorText();
  const [chosen, setChosen] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState("");
  const report = useMutation({
    mutationFn: (reason: ReportReason) =>
      api.reportUser({ body: { userId: person.id, reason, details } }),
    onSuccess() {
      toast({ message: t("friends.report.sent") });
      onSent();
    },
  });

  return (
    <>
      <View role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            title={t(`friends.report.reasons.${reason}`)}
            checked={reason === chosen}
            onPress={() => setChosen(reason)}
          />
        ))}
      </View>
      <View style={styles.form}>
        <SheetField
          multiline
          label={t("friends.report.details")}
          hint={t("friends.report.hint", { name: person.displayName })}
          maxLength={MAX_REPORT_LENGTH}
          value={details}
          onChangeText={setDetails}
        />
        {report.error && <Banner tone="danger" message={errorText(report.error)} />}
        <Button
          label={t("friends.report.send")}
          disabled={!chosen}
          busy={report.isPending}
          onPress={() => chosen && report.mutate(chosen)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.md },
});
