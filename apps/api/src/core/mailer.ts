import { Refusal, SECOND } from "@rtgo/shared";
import { createTransport } from "nodemailer";
import type { Logger } from "pino";
import type { Config } from "./config";

const TIMEOUT_MS = 10 * SECOND;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const TLS_ADVICE =
  "The mail server gave no TLS. Use smtps://, or end SMTP_URL with ?requireTLS=false to send in clear.";

export interface Mail {
  subject: string;
  text: string;
}

export interface Mailer {
  send(to: string, mail: Mail): Promise<void>;
}

/** Nodemailer lets no address weaken an option, so the opt-out is read here. */
const needsTls = ({ hostname, searchParams }: URL) =>
  !LOOPBACK_HOST.test(hostname) && searchParams.get("requireTLS") !== "false";

export function createMailer(config: Config, log: Logger): Mailer {
  if (config.APP_MODE === "local") return { async send() {} };

  const transport = createTransport({
    url: config.SMTP_URL,
    requireTLS: needsTls(new URL(config.SMTP_URL)),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(to, mail) {
      await transport
        .sendMail({ ...mail, from: config.MAIL_FROM, to: { name: "", address: to } })
        .catch(({ code, command, responseCode }) => {
          // The error's own message may repeat the address.
          const advice = code === "ETLS" ? TLS_ADVICE : undefined;
          log.error({ code, command, responseCode, advice }, "mail was not sent");
          throw command === "RCPT TO" && responseCode >= 500
            ? new Refusal("invalid_input", "email: Mail to it is refused", { field: "email" })
            : new Refusal("unavailable", "The e-mail could not be sent. Try again.");
        });
    },
  };
}
