import { ERROR_STATUS } from "@rtgo/shared";

/** The code that a call was refused with. A page tells it only by its status. */
export function refusalCodeOf({ ok, status, headers }: Response, text: string): string | undefined {
  const type = headers.get("content-type") ?? "";
  if (type.includes("json")) return JSON.parse(text).error?.code;
  if (ok) return undefined;
  const code = Object.entries(ERROR_STATUS).find(([, each]) => each === status)?.[0];
  return (type.includes("html") && code) || "no coded error";
}
