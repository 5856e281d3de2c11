import { fromKysely, PgBoss, type QueueOptions } from "pg-boss";
import type { Logger } from "pino";
import type { Db } from "../db/connection";
import { loggable } from "../loggable";
import type { Parts } from "../parts";

const JOB_CONNECTIONS = 3;
/** How often to look for jobs whose process has died. */
const SUPERVISE_SECONDS = 10;

/** Work that survives a restart. It may run again, so make it safe to repeat. */
export type Job<Data> = {
  name: string;
  options?: QueueOptions;
  /** How many run at once in one process. The default is 1. */
  concurrency?: number;
  /** Also runs on this schedule (in UTC), in one process only. */
  cron?: string;
  run: (parts: Parts, data: Data) => Promise<void>;
};

export type Jobs = {
  enqueue: <Data extends object>(
    db: Db,
    job: Job<Data>,
    data: Data,
  ) => Promise<void>;
  work: (parts: Parts) => Promise<void>;
  stop: () => Promise<void>;
};

export async function openJobs(
  databaseUrl: string,
  jobs: Job<never>[],
  log: Logger,
): Promise<Jobs> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: JOB_CONNECTIONS,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_SECONDS,
    monitorIntervalSeconds: SUPERVISE_SECONDS,
  });
  boss.on("error", (error) => log.error(loggable(error), "job queue failed"));
  await boss.start();
  for (const job of jobs) {
    await boss.createQueue(job.name, { ...job.options, notify: true });
    if (job.cron) await boss.schedule(job.name, job.cron);
  }

  async function run(
    job: Job<never>,
    parts: Parts,
    data: never,
  ): Promise<void> {
    try {
      await job.run(parts, data);
    } catch (error) {
      log.error({ job: job.name, ...loggable(error) }, "job failed");
      throw error;
    }
  }

  return {
    async enqueue(db, job, data) {
      await boss.send(job.name, data, { db: fromKysely(db) });
    },
    async work(parts) {
      for (const job of jobs) {
        const options = {
          localConcurrency: job.concurrency ?? 1,
          burstWhenBatchFull: true,
        };
        await boss.work<never>(job.name, options, async (batch) => {
          for (const { data } of batch) await run(job, parts, data);
        });
      }
    },
    stop: () => boss.stop(),
  };
}
