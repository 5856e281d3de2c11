const { fork } = require("node:child_process");
const { once } = require("node:events");
const { mkdirSync, mkdtempSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");

const ENTRY = path.join(__dirname, "../../server/test/serve-phone-tests.ts");

/** Starts one real server for a whole test run, and gives the function that stops it. */
module.exports = async function startForkedServer() {
  const folder = mkdtempSync(path.join(tmpdir(), "fieldwork-phones-"));
  const mailFolder = path.join(folder, "mail");
  mkdirSync(mailFolder);

  const child = fork(ENTRY, [mailFolder], { execArgv: ["--import", "tsx"] });
  const exited = once(child, "exit");
  const [ready] = await Promise.race([once(child, "message"), exited]);
  if (!ready?.url) throw new Error("The test server did not start.");

  process.env.TEST_SERVER_URL = ready.url;
  process.env.TEST_FOLDER = folder;

  return async function stop() {
    child.disconnect();
    await exited;
    rmSync(folder, { recursive: true });
  };
};
