import {
  type BattlefieldFeature,
  exceededBattlefieldLimit,
  FEATURE_DEFAULTS,
  type FeatureKind,
  type LatLng,
  roundDegrees,
} from "@rtgo/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import type { Coord } from "../../map";
import { useConfirm, useErrorText, useToast } from "../../ui";

export const toVertex = ({ lat, lng }: LatLng): Coord => [roundDegrees(lng), roundDegrees(lat)];

/** The feature being drawn. It has no name yet, and perhaps too few vertices. */
export function useDrawing(
  features: BattlefieldFeature[],
  unfinished: BattlefieldFeature | null,
  onChange: (unfinished: BattlefieldFeature | null) => void,
) {
  const { t } = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const { device } = useAccount();
  const confirm = useConfirm();
  // A tool that was only chosen is no work to keep.
  const [empty, setEmpty] = useState<BattlefieldFeature | null>(null);
  const draft = unfinished ?? empty;

  function setDraft(next: BattlefieldFeature | null) {
    const isBegun = Boolean(next?.coords.length);
    setEmpty(isBegun ? null : next);
    onChange(isBegun ? next : null);
  }

  function propose(next: BattlefieldFeature): BattlefieldFeature | null {
    const limit = exceededBattlefieldLimit([...features, next]);
    if (limit) toast({ message: errorText({ reason: limit }) });
    else setDraft(next);
    return limit ? null : next;
  }

  return {
    draft,
    start(kind: FeatureKind) {
      propose({ id: device.newId(), kind, name: "", ...FEATURE_DEFAULTS[kind], coords: [] });
    },
    addVertex(at: LatLng) {
      if (!draft) return null;
      const vertex = toVertex(at);
      return propose({
        ...draft,
        coords: draft.kind === "point" ? [vertex] : [...draft.coords, vertex],
      });
    },
    undoVertex: () => setDraft(draft && { ...draft, coords: draft.coords.slice(0, -1) }),
    clear: () => setDraft(null),
    /** Asks first if that would lose a line. */
    async stop() {
      const confirmed =
        (draft?.coords.length ?? 0) < 2 ||
        (await confirm({
          title: t("battlefields.unfinished.title"),
          confirmLabel: t("common.unsaved.discard"),
          cancelLabel: t("battlefields.unfinished.keep"),
          destructive: true,
        }));
      if (confirmed) setDraft(null);
    },
  };
}

export type Drawing = ReturnType<typeof useDrawing>;
