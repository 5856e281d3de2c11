import { HOUR_SECONDS } from "@fieldwork/core/calendar";
import type { Job } from "../jobs/queue";
import type { Mail } from "./mailer";

/** Keeps trying for about two days, so a dead mail server loses nothing. */
export const MAIL_RETRIES = {
  retryLimit: 55,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: HOUR_SECONDS,
  expireInSeconds: 300,
};

export const mailJob: Job<Omit<Mail, "attachments">> = {
  name: "mail",
  options: MAIL_RETRIES,
  concurrency: 4,
  run: (parts, mail) => parts.mailer.send(mail),
};
