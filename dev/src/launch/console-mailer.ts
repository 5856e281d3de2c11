import type { Mailer } from "@fieldwork/server/mail/mailer";

/** Sends nothing. A sign-in code is in its mail's subject, so it shows here. */
export const consoleMailer: Mailer = {
  async send({ to, subject, text, attachments = [] }) {
    const links = text.match(/https?:\/\/\S+/g) ?? [];
    const files = attachments.map(({ filename }) => `Attached: ${filename}`);
    console.log([`Mail to ${to}: ${subject}`, ...links, ...files].join("\n  "));
  },
};
