import { afterAll, beforeEach } from "vitest";
import { startTestServer } from "./test-server";

export { DAY_MS, MINUTE_MS } from "@fieldwork/core/calendar";
export { newEmail, ok, publish } from "../../core/test/people";

/** One server for a test file. Each test founds an organization of its own on it. */
export async function serverForFile(env = {}) {
  const server = await startTestServer({ env });
  afterAll(() => server.stop());
  beforeEach(({ onTestFailed }) => {
    server.clock.aheadMs = 0;
    server.logLines.length = 0;
    onTestFailed(() =>
      console.error(
        ...server.logLines.filter((line) => line.includes('"error"')),
      ),
    );
  });
  return server;
}

/** Such as "404 not_found". */
export function refusalOf(reply) {
  return `${reply.status} ${reply.body.error?.code}`;
}
