import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { startServerProcess } from "@fieldwork/server/test/server-process";
import { openServices } from "@fieldwork/server/test/test-server";

const MANUAL = new URL("../../../docs/backup.md", import.meta.url);

/** A server process that is backed up and restored by the manual's own scripts. */
export async function restorableServer() {
  const folder = await mkdtemp(path.join(tmpdir(), "fieldwork-drill-"));
  process.env.TEST_FOLDER = folder;
  const services = await openServices();
  const { database, variables } = services;
  const server = await startServerProcess(services);

  async function runScriptUnder(heading) {
    const [, section] = (await readFile(MANUAL, "utf8")).split(
      `## ${heading}\n`,
    );
    const [, script] = /```sh\n(.*?)```/s.exec(section);
    await promisify(execFile)("sh", ["-euc", script], {
      env: {
        ...process.env,
        ...variables,
        BACKUP_DIR: path.join(folder, "backup"),
      },
    });
  }

  return {
    server,
    backUp: () => runScriptUnder("Back up"),
    async loseAllAndRestore() {
      await server.stop();
      await database.drop();
      await rm(variables.STORAGE_DIR, { recursive: true });

      await database.create();
      await runScriptUnder("Restore");
      await server.start();
    },
    async close() {
      await server.stop();
      await services.close();
      await rm(folder, { recursive: true });
    },
  };
}
