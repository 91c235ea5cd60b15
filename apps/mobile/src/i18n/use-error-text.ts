import { NoConnection } from "@rtgo/client";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { errors } from "./errors";

function codeOf(error: unknown): keyof typeof errors {
  if (error instanceof NoConnection) return "offline";
  const code = error instanceof Object && "code" in error ? String(error.code) : "";
  return Object.hasOwn(errors, code) ? (code as keyof typeof errors) : "unknown";
}

/** Turns anything that was thrown, or any `{ code }`, into a sentence for the user. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.${codeOf(error)}`), [t]);
}
