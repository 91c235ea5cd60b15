import type { Mail } from "../../core/mailer";
import { CODE_LIFE_MINUTES } from "./codes";

const APP = "Real Time Group Outdoor";
const IGNORE = "If you didn't ask for this, ignore this e-mail. Nothing has changed.";

const mail = (subject: string, ...paragraphs: string[]): Mail => ({
  subject,
  text: [...paragraphs, IGNORE].join("\n\n"),
});

const codeMail = (code: string, action: string) =>
  mail(
    `${code} is your ${APP} code`,
    `Enter this code in the app to ${action}:`,
    code,
    `It works for ${CODE_LIFE_MINUTES} minutes. Don't give it to anyone.`,
  );

export const signUpMail = (code: string) => codeMail(code, "confirm your address");

export const resetMail = (code: string) => codeMail(code, "choose a new password");

export const ALREADY_REGISTERED_MAIL = mail(
  `You already have a ${APP} account`,
  'Someone tried to sign up with this address. If it was you, sign in instead, or choose "Forgot password?".',
);

export const NO_ACCOUNT_MAIL = mail(
  `No ${APP} account has this address`,
  "Someone asked to reset a password for this address. If it was you, you may have used another address or Facebook.",
);

export const NO_PASSWORD_MAIL: Mail = {
  subject: `Choose a password for ${APP}`,
  text: 'Your account is ready. This address was signed up with more than one password, so none was kept. Before you next sign in, choose "Forgot password?".',
};
