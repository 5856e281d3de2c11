import { createTokens } from "./accounts/tokens";
import { createApp } from "./app";
import { connect } from "./db/connection";
import { migrate } from "./db/migrate";
import { listen } from "./http/listen";
import { ALL_JOBS } from "./jobs/all-jobs";
import { openJobs } from "./jobs/queue";
import { startLive } from "./live/fan-out";
import type { Parts, Surroundings } from "./parts";

export type RunningServer = {
  port: number;
  parts: Parts;
  /** Lets requests and jobs under way finish, then closes everything. */
  stop: () => Promise<void>;
};

/**
 * Listens and takes jobs, once the database's migrations have run.
 * With `buildApp`, an entry point can put something of its own around the API.
 */
export async function startServer(
  surroundings: Surroundings,
  buildApp = createApp,
): Promise<RunningServer> {
  const { settings, log } = surroundings;
  const { pool, db } = await connect(settings.DATABASE_URL, log);
  await migrate(db);

  const tokens = await createTokens(settings.SECRET_KEY, surroundings.now);
  const jobs = await openJobs(settings.DATABASE_URL, ALL_JOBS, log);
  const live = await startLive(settings.DATABASE_URL, pool, log);
  const parts: Parts = { ...surroundings, pool, db, tokens, jobs, live };

  await jobs.work(parts);
  const http = await listen(buildApp(parts), settings.HOST, settings.PORT);

  async function stop(): Promise<void> {
    live.endSubscriptions();
    await http.close();
    await jobs.stop();
    await live.stop();
    await db.destroy();
  }

  return { port: http.port, parts, stop };
}
