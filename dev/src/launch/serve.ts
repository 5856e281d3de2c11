import { once } from "node:events";
import { ORGANIZATION, SUGGESTED_SIGN_INS } from "../demo/people";
import { hasDemo, seedDemo } from "../demo/seed";
import { startDevServer, type DevServerOptions } from "./dev-server";
import { comesUp, startMetro, type MetroOptions } from "./metro";

type Plan = { server: DevServerOptions; metro: MetroOptions; greeting: string };

/** Runs the server and Metro until Ctrl-C, or until Metro ends. */
export async function serveUntilStopped(plan: Plan): Promise<void> {
  const server = await startDevServer(plan.server);
  if (!(await hasDemo(server.parts))) {
    console.log("Seeding the demo organization. This happens once.");
    await seedDemo(server.parts);
  }

  const metro = startMetro(plan.metro, plan.server.publicUrl);
  const metroEnded = once(metro, "exit");
  for (const ending of ["SIGINT", "SIGTERM", "SIGHUP", "exit"])
    process.on(ending, () => metro.kill());

  if (await comesUp(metro, plan.metro.port)) console.log(welcome(plan));

  await metroEnded;
  await server.stop();
  if (metro.exitCode && !metro.killed)
    throw new Error("Metro stopped. Its reason is above.");
}

function welcome({ server, greeting }: Plan): string {
  const members = SUGGESTED_SIGN_INS.map(
    ({ email, roles }) => `  ${email.padEnd(24)}${roles.join(", ")}`,
  );
  return `
The server is at ${server.publicUrl}
${greeting}

Sign in with any address to found an organization, or as a member of ${ORGANIZATION.name}:
${members.join("\n")}
No mail is sent: each sign-in code is printed here.
`;
}
