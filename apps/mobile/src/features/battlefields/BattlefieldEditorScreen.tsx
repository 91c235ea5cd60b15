import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { type ScreenProps, useHeader } from "../../navigation";
import { Loaded, LoadingState, Screen } from "../../ui";
import { BattlefieldEditor } from "./BattlefieldEditor";
import type { BattlefieldId } from "@rtgo/shared";

export function BattlefieldEditorScreen({ route: { params } }: ScreenProps<"BattlefieldEditor">) {
  const { battlefieldId, draftKey } = params ?? {};
  return <Editing key={draftKey ?? battlefieldId} openedId={battlefieldId} openedKey={draftKey} />;
}

function Editing({ openedId, openedKey }: { openedId?: BattlefieldId; openedKey?: string }) {
  const { battlefields, device, queries } = useAccount();
  const drafts = useStore(battlefields.drafts);
  const [key] = useState(() => {
    const begun = openedId && drafts.find(({ base }) => base?.id === openedId);
    return openedKey ?? begun?.key ?? openedId ?? device.newId();
  });
  const draft = drafts.find((each) => each.key === key);
  const id = useStore(battlefields.createdIds)[key] ?? openedId;
  const query = useQuery({
    ...queries.one("getBattlefield", { params: { id: id ?? "" } }),
    enabled: id !== undefined,
  });
  if (id && !draft && !query.data) return <Waiting query={query} />;
  return <BattlefieldEditor draftKey={key} draft={draft} saved={query.data} />;
}

function Waiting({ query }: Pick<Parameters<typeof Loaded>[0], "query">) {
  useHeader(useTranslation().t("battlefields.editTitle"));
  return (
    <Screen>
      <Loaded query={query}>{() => <LoadingState />}</Loaded>
    </Screen>
  );
}
