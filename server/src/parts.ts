import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Tokens } from "./accounts/tokens";
import type { Db } from "./db/connection";
import type { Jobs } from "./jobs/queue";
import type { Live } from "./live/fan-out";
import type { Mailer } from "./mail/mailer";
import type { MediaStore } from "./media/media-store";
import type { Settings } from "./settings";

/** What an entry point chooses and hands in. */
export type Surroundings = {
  settings: Settings;
  mailer: Mailer;
  mediaStore: MediaStore;
  log: Logger;
  now: () => Date;
};

/** Everything that routes and jobs work with. */
export type Parts = Surroundings & {
  pool: Pool;
  /** Sees every organization. A member's request uses `c.var.org` instead. */
  db: Db;
  tokens: Tokens;
  jobs: Jobs;
  live: Live;
};
