import type { ApiInput } from "@rtgo/client";
import { type Place, SEARCH_RADIUS_KM, type UserSearch } from "@rtgo/shared";
import { useState } from "react";
import { useMe } from "../../client-context";
import { useSettledText } from "../../ui";

export function useSearchForm() {
  const { homeLat } = useMe();
  const [mode, setMode] = useState<UserSearch["mode"]>("username");
  const [typed, setTyped] = useState("");
  const [place, setPlace] = useState<Place | null>(null);
  const [radiusKm, setRadiusKm] = useState<number>(SEARCH_RADIUS_KM.usual);
  const prefix = useSettledText(typed);

  const queries: Record<typeof mode, ApiInput<"searchUsers">["query"] | null> = {
    username: prefix ? { mode, prefix } : null,
    place: place && { mode, lat: place.lat, lng: place.lng, radiusKm },
    nearMe: homeLat === null ? null : { mode, radiusKm },
  };
  /** Null until the mode has what it needs. */
  const query = queries[mode];
  return { query, mode, setMode, typed, setTyped, place, setPlace, radiusKm, setRadiusKm };
}

export type SearchFormState = ReturnType<typeof useSearchForm>;
