import { zodResolver } from "@hookform/resolvers/zod";
import { changesBetween } from "@rtgo/client";
import { changedParts, type Game, type GameDetail, NOTES_LENGTH, TITLE_LENGTH } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { Banner, Button, FormField, Screen, useErrorText, useUnsavedGuard } from "../../../ui";
import { phoneTimeZone } from "../game-time";
import { useKeepGame } from "../use-game";
import { ActivityField } from "./ActivityField";
import { BattlefieldField } from "./BattlefieldField";
import { type Draft, draftForNextTime, draftOf, draftSchema } from "./draft";
import { MeetingFields } from "./MeetingFields";
import { PlacesFields } from "./PlacesFields";
import { ScheduleFields } from "./ScheduleFields";
import { useConfirmPastStart } from "./use-confirm-past-start";

interface GameFormProps {
  /** The game to edit. Without it the form plans a new one. */
  game?: Game;
  /** The game that a new one starts as a copy of. */
  copyOf?: Game;
  onSaved(game: GameDetail): void;
}

export function GameForm({ game, copyOf, onSaved }: GameFormProps) {
  const { t } = useTranslation();
  const { api, clock, device } = useAccount();
  const errorText = useErrorText();
  const keep = useKeepGame();
  const confirmPastStart = useConfirmPastStart();
  const [initial] = useState(() =>
    copyOf ? draftForNextTime(copyOf, clock.now()) : draftOf(game, clock.now()),
  );
  // A Save whose answer was lost can then be repeated without making a second game.
  const [clientId] = useState(device.newId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(draftSchema),
    defaultValues: initial,
  });
  const allowLeaving = useUnsavedGuard(formState.isDirty);

  async function create(draft: Draft) {
    const made = await api.createGame({ body: { ...draft, timeZone: phoneTimeZone(), clientId } });
    // An earlier Save may have made the game, and the form been changed since.
    const later = changesBetween(draftOf(made, clock.now()), draft);
    if (Object.keys(later).length === 0) return made;
    return api.updateGame({ params: { id: made.id }, body: later });
  }

  const save = useMutation({
    mutationFn: (draft: Draft) =>
      game
        ? api.updateGame({ params: { id: game.id }, body: changesBetween(initial, draft) })
        : create(draft),
    onSuccess(saved) {
      keep(saved);
      allowLeaving();
      onSaved(saved);
    },
  });

  async function submit(draft: Draft) {
    const keepsStart = game && draft.startAt === initial.startAt;
    if (keepsStart || (await confirmPastStart(draft))) save.mutate(draft);
  }

  const [title, startAt, endAt, battlefieldId, meetAt, meetingPoint] = useWatch({
    control,
    name: ["title", "startAt", "endAt", "battlefieldId", "meetAt", "meetingPoint"],
  });
  const plan = { startAt, endAt, battlefieldId, meetAt, meetingPoint };
  const moved = changedParts(initial, plan).length > 0;
  const accepted = game?.othersGoing.count ?? 0;

  // The form is longer than a screen, so a field's own error may be out of sight.
  const faultyParts = (Object.keys(formState.errors) as (keyof Draft)[]).map((part) =>
    t(`games.form.parts.${part}`),
  );
  const problem =
    faultyParts.length > 0
      ? t("games.form.check", { parts: faultyParts.join(", ") })
      : save.error && errorText(save.error);

  return (
    <Screen
      padded
      footer={
        <>
          {problem ? <Banner tone="danger" message={problem} /> : null}
          <Button
            label={t("common.save")}
            busy={save.isPending}
            onPress={() => handleSubmit(submit)()}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="title"
        label={t("games.form.title")}
        placeholder={t("games.form.titlePlaceholder")}
        rule={
          [...title].length > TITLE_LENGTH
            ? t("games.form.tooLong", { count: TITLE_LENGTH })
            : t("games.form.titleRequired")
        }
      />
      <ActivityField control={control} />
      <ScheduleFields control={control} timeZone={game?.timeZone} />
      {game?.state !== "live" && (
        <BattlefieldField control={control} current={(game ?? copyOf)?.battlefield?.name} />
      )}
      <MeetingFields control={control} />
      {moved && accepted > 0 && (
        <Banner tone="warning" message={t("games.form.asksAgain", { count: accepted })} />
      )}
      <PlacesFields control={control} accepted={accepted} />
      <FormField
        multiline
        control={control}
        name="notes"
        label={t("games.form.notes")}
        placeholder={t("games.form.notesPlaceholder")}
        rule={t("games.form.tooLong", { count: NOTES_LENGTH })}
      />
    </Screen>
  );
}
