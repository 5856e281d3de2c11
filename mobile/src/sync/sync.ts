import { templateSummary } from "@fieldwork/core/api/templates";
import type { Api } from "../api/api";
import type { Store } from "../store/store";
import { replaceTemplates } from "../store/templates";

export type Sync = {
  /** Never rejects: what could not be done is tried again later. */
  run: () => Promise<void>;
  stop: () => Promise<void>;
};

export function createSync(api: Api, store: Store): Sync {
  let last: Promise<unknown> = Promise.resolve();

  async function pullTemplates(): Promise<void> {
    const templates = await api.getAll("/templates", templateSummary);
    await store.write(["templates"], (sql) => replaceTemplates(sql, templates));
  }

  return {
    async run() {
      last = Promise.allSettled([last.then(pullTemplates)]);
      await last;
    },
    async stop() {
      await last;
    },
  };
}
