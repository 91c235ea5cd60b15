import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export interface Mailbox {
  /** For `SMTP_URL`. */
  url: string;
  /** Each mail to this address as it was sent, headers included, oldest first. */
  mailsTo(address: string): string[];
  /** The code in the newest mail to this address, if it has one. */
  codeFor(address: string): string | undefined;
  /** Each password that a sender has logged in with. It offers no TLS. */
  passwords: string[];
  /** Turns every connection away while `work` runs. */
  whileDown(work: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** An SMTP server on loopback. It knows no mailbox at `unknown.example`. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: { to: string[]; source: string }[] = [];
  const passwords: string[] = [];
  let isDown = false;
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    authOptional: true,
    allowInsecureAuth: true,
    onConnect: (_session, done) => done(isDown ? new Error("Down") : undefined),
    onAuth({ username, password }, _session, done) {
      passwords.push(password ?? "");
      done(null, { user: username });
    },
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith("@unknown.example") ? new Error("No such mailbox") : undefined),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, "127.0.0.1", resolve));

  const mailsTo = (address: string) =>
    mails.filter(({ to }) => to.includes(address)).map(({ source }) => source);
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mailsTo,
    passwords,
    whileDown(work) {
      isDown = true;
      return work().finally(() => (isDown = false));
    },
    codeFor: (address) =>
      mailsTo(address)
        .at(-1)
        ?.match(/^\d{6}(?=\r?$)/m)?.[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
