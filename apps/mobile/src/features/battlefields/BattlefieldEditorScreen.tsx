import type { BattlefieldId } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { type ScreenProps, useHeader } from "../../navigation";
import { Loaded, LoadingState, Screen } from "../../ui";
import { BattlefieldEditor } from "./BattlefieldEditor";

export function BattlefieldEditorScreen({ route }: ScreenProps<"BattlefieldEditor">) {
  const id = route.params?.battlefieldId;
  return id ? <SavedBattlefield id={id} /> : <BattlefieldEditor />;
}

function SavedBattlefield({ id }: { id: BattlefieldId }) {
  const query = useQuery(useAccount().queries.one("getBattlefield", { params: { id } }));
  return query.data ? <BattlefieldEditor saved={query.data} /> : <Waiting query={query} />;
}

function Waiting({ query }: Pick<Parameters<typeof Loaded>[0], "query">) {
  useHeader(useTranslation().t("battlefields.editTitle"));
  return (
    <Screen>
      <Loaded query={query}>{() => <LoadingState />}</Loaded>
    </Screen>
  );
}
