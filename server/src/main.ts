import { pino } from "pino";
import { createSmtpMailer } from "./mail/mailer";
import { openMediaStore } from "./media/open-store";
import { readSettings } from "./settings";
import { startServer } from "./start-server";

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const log = pino({ level: settings.LOG_LEVEL });
  const server = await startServer({
    settings,
    log,
    mailer: createSmtpMailer(settings),
    mediaStore: await openMediaStore(settings),
    now: () => new Date(),
  });
  log.info({ host: settings.HOST, port: server.port }, "listening");

  await new Promise((resolve) => {
    process.once("SIGINT", resolve).once("SIGTERM", resolve);
  });
  await server.stop();
  log.info("stopped");
}

try {
  await main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
