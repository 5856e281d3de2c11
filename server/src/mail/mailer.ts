import { createTransport } from "nodemailer";
import type { Settings } from "../settings";

/** Below the phone's 10 s, so that it hears why no code was sent. */
const SMTP_CONNECT_TIMEOUT_MS = 4_000;
const SMTP_SILENCE_TIMEOUT_MS = 60_000;

export type Mail = {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
};

export type Mailer = { send: (mail: Mail) => Promise<void> };

export function createSmtpMailer(
  settings: Pick<Settings, "SMTP_URL" | "MAIL_FROM">,
): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_CONNECT_TIMEOUT_MS,
    greetingTimeout: SMTP_CONNECT_TIMEOUT_MS,
    socketTimeout: SMTP_SILENCE_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
    },
  };
}
