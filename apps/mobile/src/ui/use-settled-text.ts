import { useDebounce } from "use-debounce";

const TYPING_PAUSE_MS = 250;

/** What was typed, once the typing pauses, so that a search is not sent for every letter. */
export const useSettledText = (typed: string): string =>
  useDebounce(typed.trim(), TYPING_PAUSE_MS)[0];
