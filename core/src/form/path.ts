/** An answer's place: its key, or `section[2].key` inside a repeat. */
export type Path = string;

/** `index` counts from 0, as in the list of entries under the section's key. */
export type EntryPlace = { section: string; index: number };

const IN_ENTRY = /^([^[\]]+)\[(0|[1-9]\d*)\]\.([^[\]]+)$/;

export function pathOf(key: string, entry?: EntryPlace): Path {
  return entry ? `${entry.section}[${entry.index}].${key}` : key;
}

export function splitPath(path: Path): { key: string; entry?: EntryPlace } {
  const [, section, index, key] = IN_ENTRY.exec(path) ?? [];
  if (section === undefined || key === undefined) return { key: path };
  return { key, entry: { section, index: Number(index) } };
}
