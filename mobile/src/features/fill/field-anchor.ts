import type { EntryState } from "@fieldwork/core/form/fill/page-state";
import type { FillSession } from "@fieldwork/core/form/fill/session";
import { pathOf, splitPath, type Path } from "@fieldwork/core/form/path";

/**
 * Removing an entry shifts the paths of those after it. An answer that takes
 * time to come, such as a photo or a position, finds its field by an anchor.
 */
export type FieldAnchor = {
  id: string;
  /** Undefined once the field's own entry is removed. */
  path: () => Path | undefined;
};

export function anchorOf(session: FillSession, path: Path): FieldAnchor {
  const { key, entry } = splitPath(path);
  if (!entry) return { id: path, path: () => path };

  const { section } = entry;
  const entries = (): EntryState[] =>
    session.pages().find((page) => page.key === section)?.repeat?.entries ?? [];
  const entryId = entries()[entry.index]?.id;
  return {
    id: `${key}[${entryId}]`,
    path() {
      const index = entries().findIndex(({ id }) => id === entryId);
      return index < 0 ? undefined : pathOf(key, { section, index });
    },
  };
}
