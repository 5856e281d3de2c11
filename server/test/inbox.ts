import { once } from "node:events";
import type { AddressInfo } from "node:net";
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import PostalMime, { type Email } from "postal-mime";
import { SMTPServer, type SMTPServerSession } from "smtp-server";

type Received = Email & { recipient: string };

/** A real SMTP listener on loopback that keeps what it receives. */
export async function openInbox(onMail?: (mail: Received) => void) {
  const mails: Received[] = [];
  let isDown = false;

  async function receive(stream: Readable, session: SMTPServerSession) {
    const mail = await PostalMime.parse(await buffer(stream));
    for (const { address } of session.envelope.rcptTo) {
      const received = { ...mail, recipient: address };
      mails.push(received);
      onMail?.(received);
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(isDown ? new Error("Service not available") : undefined),
    onData: (stream, session, done) =>
      receive(stream, session).then(() => done(), done),
  });
  // A server that a test kills leaves a cut connection behind.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mailsTo: (email: string) =>
      mails.filter((mail) => mail.recipient === email),
    setDown: (next: boolean) => void (isDown = next),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
