import { createApp } from "@fieldwork/server/app";
import { listen } from "@fieldwork/server/http/listen";
import type { Parts } from "@fieldwork/server/parts";

export type Call = {
  method: "POST" | "PUT" | "PATCH";
  path: string;
  body?: object;
  /** The moment at which the server takes the call to arrive. The default is now. */
  at?: Date;
};

export type BackdatedApi = {
  /** Calls share the server's clock, so make them one at a time. */
  send: (call: Call, accessToken?: string) => Promise<unknown>;
  close: () => Promise<void>;
};

/** The real API on a port of its own, with a clock that can be set back. It queues no mail. */
export async function openBackdatedApi(parts: Parts): Promise<BackdatedApi> {
  let now = new Date();
  const app = createApp({
    ...parts,
    now: () => now,
    jobs: { ...parts.jobs, enqueue: async () => {} },
  });
  const { port, close } = await listen(app, "127.0.0.1", 0);

  return {
    close,
    async send({ method, path, body = {}, at = new Date() }, accessToken) {
      now = at;
      const isFile = body instanceof Blob;
      const response = await fetch(`http://127.0.0.1:${port}${path}`, {
        method,
        headers: {
          "content-type": isFile ? body.type : "application/json",
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body: isFile ? body : JSON.stringify(body),
      });
      if (!response.ok)
        throw new Error(
          `Seeding the demo failed at ${method} ${path}: ${await response.text()}`,
        );
      const answer: unknown = await response.json();
      return answer;
    },
  };
}
