import { templateVersion } from "@fieldwork/core/api/templates";
import {
  listVersionIds,
  saveVersion,
  templatesMirror,
} from "../store/templates";
import type { SyncParts } from "./parts";
import { pullMirror } from "./pull-mirror";

/** Versions come first, so that every form that Home lists opens offline. */
export function pullTemplates(parts: SyncParts): Promise<void> {
  return pullMirror(parts, templatesMirror, (templates) =>
    pullVersions(
      parts,
      templates
        .filter((template) => template.state === "published")
        .flatMap((template) => template.current_version_id ?? []),
    ),
  );
}

/** A version never changes, so each is downloaded once. */
export async function pullVersions(
  { api, store }: SyncParts,
  ids: string[],
): Promise<void> {
  const held = new Set(await store.read(listVersionIds));
  for (const id of ids.filter((wanted) => !held.has(wanted))) {
    const version = await api.get(`/template-versions/${id}`, templateVersion);
    await store.write(["versions"], (sql) => saveVersion(sql, version));
  }
}
