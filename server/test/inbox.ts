import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

/** A real SMTP listener on loopback that keeps what it receives. */
export async function openInbox(onMail?) {
  const mails = [];

  async function receive(stream, session) {
    const mail = await PostalMime.parse(await buffer(stream));
    for (const { address } of session.envelope.rcptTo) {
      mails.push({ ...mail, recipient: address });
      onMail?.(mails.at(-1));
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) =>
      receive(stream, session).then(() => done(), done),
  });
  // A server that a test kills leaves a cut connection behind.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailsTo: (email) => mails.filter((mail) => mail.recipient === email),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
