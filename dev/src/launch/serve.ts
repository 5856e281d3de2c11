import { once } from "node:events";
import { startDevServer, type DevServerOptions } from "./dev-server";
import { startMetro, type MetroOptions } from "./metro";

type Plan = { server: DevServerOptions; metro: MetroOptions; greeting: string };

/** Runs the server and Metro until Ctrl-C, or until Metro ends. */
export async function serveUntilStopped(plan: Plan): Promise<void> {
  const server = await startDevServer(plan.server);
  const metro = startMetro(plan.metro, plan.server.publicUrl);
  for (const ending of ["SIGINT", "SIGTERM", "SIGHUP", "exit"])
    process.on(ending, () => metro.kill());

  console.log(
    `\nThe server is at ${plan.server.publicUrl}\n${plan.greeting}\n`,
  );

  await once(metro, "exit");
  await server.stop();
  if (metro.exitCode && !metro.killed)
    throw new Error("Metro stopped. Its reason is above.");
}

/** Ends a failed command with its message alone. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
