import type { Job } from "../jobs/queue";

/** Deletes expired codes, refresh tokens and rate-limit counts. */
export const sweepSignInsJob: Job<unknown> = {
  name: "sweep-sign-ins",
  cron: "17 * * * *",
  async run({ db, now }) {
    await db
      .deleteFrom("sign_in_codes")
      .where("expires_at", "<", now().toISOString())
      .execute();
    await db
      .deleteFrom("refresh_tokens")
      .where("expires_at", "<", now().toISOString())
      .execute();
    await db
      .deleteFrom("rate_limits")
      .where("expire", "<", now().getTime())
      .execute();
  },
};
