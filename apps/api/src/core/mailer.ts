import { Refusal, SECOND } from "@rtgo/shared";
import { createTransport, type SendMailOptions, type Transporter } from "nodemailer";
import { encodeWord } from "nodemailer/lib/mime-funcs";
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

export const BULK_CONNECTIONS = 4;

export interface BulkMail extends Mail {
  html: string;
  messageId: string;
  /** Takes RFC 8058's one-click POST. */
  unsubscribeUrl: string;
  attachments: { filename: string; content: string }[];
}

/** `refused` is for good. `deferred` holds for this mail alone, and `down` for any. */
type Outcome = "sent" | "refused" | "deferred" | "down";

export interface Mailer {
  /** For a mail that someone waits for. It has a connection of its own. */
  send(to: string, mail: Mail): Promise<void>;
  /** Over a few connections that are kept open. */
  sendBulk(to: string, mail: BulkMail): Promise<Outcome>;
  close(): void;
}

/** Nodemailer lets no address weaken an option, so the opt-out is read here. */
const needsTls = ({ hostname, searchParams }: URL) =>
  !LOOPBACK_HOST.test(hostname) && searchParams.get("requireTLS") !== "false";

const ENCODED_WORD_LENGTH = 52;

/** Nodemailer leaves ASCII as it is, and a mail app would then decode what looks like `=?…?=`. */
const asPlainHeader = (text: string) =>
  text.includes("=?") ? encodeWord(text, "B", ENCODED_WORD_LENGTH) : text;

export function createMailer(config: Config, log: Logger): Mailer {
  if (config.APP_MODE === "local") {
    return { async send() {}, sendBulk: async () => "sent", close() {} };
  }

  const { SMTP_URL, MAIL_FROM } = config;
  const options = {
    url: SMTP_URL,
    requireTLS: needsTls(new URL(SMTP_URL)),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  const single = createTransport(options);
  const pool = createTransport({
    ...options,
    pool: true,
    maxConnections: BULK_CONNECTIONS,
    // The caller's queue tries again.
    maxRequeues: 0,
  });

  const deliver = (transport: Transporter, to: string, mail: SendMailOptions): Promise<Outcome> =>
    transport.sendMail({ ...mail, from: MAIL_FROM, to: { name: "", address: to } }).then(
      () => "sent",
      ({ code, command, responseCode }) => {
        // The error's own message may repeat the address.
        const advice = code === "ETLS" ? TLS_ADVICE : undefined;
        log.error({ code, command, responseCode, advice }, "mail was not sent");
        if (command === "RCPT TO" && responseCode >= 500) return "refused";
        return command === "RCPT TO" || command === "DATA" ? "deferred" : "down";
      },
    );

  return {
    async send(to, mail) {
      const outcome = await deliver(single, to, mail);
      if (outcome === "sent") return;
      throw outcome === "refused"
        ? new Refusal("invalid_input", "email: Mail to it is refused", { field: "email" })
        : new Refusal("unavailable", "The e-mail could not be sent. Try again.");
    },
    sendBulk: (to, { unsubscribeUrl, ...mail }) =>
      deliver(pool, to, {
        ...mail,
        subject: asPlainHeader(mail.subject),
        list: { unsubscribe: unsubscribeUrl },
        headers: {
          "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
          "Auto-Submitted": "auto-generated",
        },
      }),
    close: () => pool.close(),
  };
}
