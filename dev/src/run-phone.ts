import { networkInterfaces } from "node:os";
import { localNetworkAddress } from "./launch/network-address";
import { requireFreePort, serverPort } from "./launch/ports";
import { runCommand } from "./launch/run-command";
import { serveUntilStopped } from "./launch/serve";

await runCommand(async () => {
  const host =
    process.env.PHONE_HOST || localNetworkAddress(networkInterfaces());
  const port = serverPort(process.env.PORT);
  const metroPort = port + 1;
  await requireFreePort(host, port);
  await requireFreePort(host, metroPort);

  await serveUntilStopped({
    server: {
      host,
      port,
      publicUrl: `http://${host}:${port}`,
      allowedOrigins: [],
    },
    metro: {
      workspace: "mobile",
      port: metroPort,
      flags: ["--dev-client", "--lan"],
      env: { APP_VARIANT: "development", REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    greeting: `On a phone on the same network, open the development build and enter http://${host}:${metroPort}`,
  });
});
