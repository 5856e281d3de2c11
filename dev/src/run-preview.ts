import { requireFreePort, serverPort } from "./launch/ports";
import { runCommand } from "./launch/run-command";
import { serveUntilStopped } from "./launch/serve";

const LOOPBACK = "127.0.0.1";

await runCommand(async () => {
  const port = serverPort(process.env.PORT);
  const previewPort = port + 1;
  await requireFreePort(LOOPBACK, port);
  await requireFreePort(LOOPBACK, previewPort);

  const previewUrl = `http://localhost:${previewPort}`;
  await serveUntilStopped({
    server: {
      host: LOOPBACK,
      port,
      publicUrl: `http://${LOOPBACK}:${port}`,
      allowedOrigins: [previewUrl, `http://${LOOPBACK}:${previewPort}`],
    },
    metro: {
      workspace: "dev",
      port: previewPort,
      flags: ["--localhost"],
    },
    greeting: `Open the preview at ${previewUrl} (the first screen takes up to a minute to bundle).`,
  });
});
