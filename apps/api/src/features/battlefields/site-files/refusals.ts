import { Refusal, SITE_FILE_PROBLEMS } from "@rtgo/shared";

export const siteFileRefusal = (reason: keyof typeof SITE_FILE_PROBLEMS) =>
  new Refusal(
    reason === "site_file_too_large" ? "too_large" : "invalid_input",
    SITE_FILE_PROBLEMS[reason],
    { field: "file", reason },
  );
