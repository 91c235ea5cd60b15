import { Refusal, type ErrorBody } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { Banner, useErrorText } from "../../ui";

/** Why a sign-in form was not accepted, or nothing while there is no error. */
export function SignInFailure({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;

  const { reason, field, retryAfterS } =
    error instanceof Refusal ? error.body : ({} as Partial<ErrorBody>);
  let message = errorText(error);
  if (reason === "wrong_password") message = t("auth.wrongPassword");
  else if (field === "email") message = t("auth.emailRefused");
  else if (retryAfterS) message = t("auth.waitMinutes", { minutes: Math.ceil(retryAfterS / 60) });
  return <Banner tone="danger" message={message} />;
}
