import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import PostalMime, { type Email } from "postal-mime";
import { SMTPServer } from "smtp-server";

export interface Mailbox {
  /** For `SMTP_URL`. */
  url: string;
  /** Each mail to this address as it was sent, headers included, oldest first. */
  mailsTo(address: string): string[];
  /** The same, as a mail app reads them. */
  parsedMailsTo(address: string): Promise<Email[]>;
  /** How many mails match, to whichever address. */
  count(pattern: RegExp): number;
  /** How many connections it has had. */
  connections(): number;
  /** The code in the newest mail to this address, if it has one. */
  codeFor(address: string): string | undefined;
  /** Each password that a sender has logged in with. It offers no TLS. */
  passwords: string[];
  /** Turns every connection away while `work` runs. */
  whileDown(work: () => Promise<void>): Promise<void>;
  /** Leaves the mails that match unanswered while `work` runs. `stalled` settles at the first. */
  whileStalled(pattern: RegExp, work: (stalled: Promise<void>) => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** An SMTP server on loopback. It knows no mailbox at `unknown.example`. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: { to: string[]; source: string }[] = [];
  const passwords: string[] = [];
  let isDown = false;
  let connections = 0;
  let stall: ((source: string) => Promise<void> | undefined) | undefined;
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    authOptional: true,
    allowInsecureAuth: true,
    onConnect(_session, done) {
      connections++;
      done(isDown ? new Error("Down") : undefined);
    },
    onAuth({ username, password }, _session, done) {
      passwords.push(password ?? "");
      done(null, { user: username });
    },
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith("@unknown.example") ? new Error("No such mailbox") : undefined),
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      await stall?.(source);
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), source });
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, "127.0.0.1", resolve));

  const mailsTo = (address: string) =>
    mails.filter(({ to }) => to.includes(address)).map(({ source }) => source);
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mailsTo,
    parsedMailsTo: (address) =>
      Promise.all(
        mailsTo(address).map((source) => PostalMime.parse(source, { attachmentEncoding: "utf8" })),
      ),
    count: (pattern) => mails.filter(({ source }) => pattern.test(source)).length,
    connections: () => connections,
    passwords,
    whileStalled(pattern, work) {
      const [stalled, released] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
      stall = (source) => {
        if (!pattern.test(source)) return undefined;
        stalled.resolve();
        return released.promise;
      };
      return work(stalled.promise).finally(released.resolve);
    },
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
