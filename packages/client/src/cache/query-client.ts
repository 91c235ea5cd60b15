import { MINUTE } from "@rtgo/shared";
import { QueryClient } from "@tanstack/react-query";

/** A call with no signal fails at once instead of pausing, so that its screen can say so. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: MINUTE },
      mutations: { networkMode: "always" },
    },
  });
