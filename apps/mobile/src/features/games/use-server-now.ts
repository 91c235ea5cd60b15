import { MINUTE } from "@rtgo/shared";
import { useAccount } from "../../client-context";
import { useNow } from "../../ui";

/** So that a phone with the wrong date hides no invitation. */
export const useServerNow = (): number => useAccount().clock.fromPhoneTime(useNow(MINUTE));
