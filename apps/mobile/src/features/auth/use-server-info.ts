import { useQuery } from "@tanstack/react-query";
import { useClient } from "../../client-context";

export function useServerInfo() {
  const { api } = useClient();
  return useQuery({ queryKey: ["serverInfo"], queryFn: () => api.getServerInfo() });
}
