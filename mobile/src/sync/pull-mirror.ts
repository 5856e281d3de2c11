import { pageOf } from "@fieldwork/core/api/common";
import { MAX_PAGE_ITEMS } from "@fieldwork/core/limits";
import { withQuery } from "../api/api";
import {
  getMirroredPages,
  replaceMirrored,
  type Mirror,
  type MirroredPage,
} from "../store/mirror";
import type { SyncParts } from "./parts";

/**
 * Brings the copy of a list up to date. Only pages that changed are downloaded,
 * and with none, nothing is written. `prepare` sees their items before screens do.
 */
export async function pullMirror<Item extends { id: string }>(
  { api, store, member }: SyncParts,
  mirror: Mirror<Item>,
  prepare?: (changed: Item[]) => Promise<void>,
): Promise<void> {
  const stored = await store.read((sql) => getMirroredPages(sql, mirror));
  const changed: Item[] = [];

  async function pullPage(path: string): Promise<MirroredPage> {
    const known = stored.find((page) => page.path === path);
    const fresh = await api.getIfChanged(path, known, pageOf(mirror.item));
    if (!("answer" in fresh)) return fresh;

    const { items, next_cursor } = fresh.answer;
    changed.push(...items);
    const ids = items.map((item) => item.id);
    return { path, etag: fresh.etag, ids, nextCursor: next_cursor };
  }

  const pages: MirroredPage[] = [];
  const path = mirror.path(member());
  while (path !== null && pages.at(-1)?.nextCursor !== null) {
    const cursor = pages.at(-1)?.nextCursor;
    pages.push(
      await pullPage(withQuery(path, { limit: MAX_PAGE_ITEMS, cursor })),
    );
  }

  const isSame =
    pages.length === stored.length &&
    pages.every((page) => stored.includes(page));
  if (isSame) return;

  await prepare?.(changed);
  await store.write([mirror.name], (sql) =>
    replaceMirrored(sql, mirror, { pages, changed }),
  );
}
