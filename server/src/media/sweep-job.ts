import { DAY_MS } from "@fieldwork/core/calendar";
import { sql } from "kysely";
import type { Job } from "../jobs/queue";
import { partsFolder } from "./keys";

/** A phone that comes back later than this still has the file, and sends it from the start. */
const ABANDONED_DAYS = 30;

/** Removes the parts of uploads that stopped long ago, and those that a crash left behind. */
export const sweepUploadsJob: Job<unknown> = {
  name: "sweep-uploads",
  cron: "43 3 * * *",
  async run({ db, mediaStore, now }) {
    const longAgo = new Date(now().getTime() - ABANDONED_DAYS * DAY_MS);
    const abandoned = db
      .updateTable("media")
      .where("last_part_at", "<", longAgo.toISOString());

    // The count goes first, so that no phone is told to go on from a removed part.
    const files = await abandoned
      .set(
        "received_bytes",
        sql`case received_bytes when bytes then bytes else 0 end`,
      )
      .returning(["org_id", "submission_id", "id"])
      .execute();

    for (const file of files) {
      await mediaStore.remove(partsFolder(file));
      await abandoned
        .where("org_id", "=", file.org_id)
        .where("id", "=", file.id)
        .set({ last_part_at: null })
        .execute();
    }
  },
};
