import type { Api } from "@rtgo/client";
import { useMutation } from "@tanstack/react-query";
import { useAccount } from "../../client-context";
import { useErrorText, useToast } from "../../ui";

/** One write to a friendship or block. It is pending until the lists on screen show its result. */
export function useFriendChange(write: (api: Api) => Promise<unknown>) {
  const { api, queries } = useAccount();
  const toast = useToast();
  const errorText = useErrorText();
  return useMutation({
    mutationFn: () => write(api),
    onError: (error) => toast({ message: errorText(error) }),
    // A refusal usually means that the other side acted first, so it refreshes too.
    onSettled: () => queries.invalidateTopic("friends"),
  });
}
