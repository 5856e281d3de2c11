import type { MediaKind } from "@fieldwork/core/form/field";
import { createContext, use, useMemo, type ReactNode } from "react";
import { MediaGrid } from "../../media/media-grid";
import type { MediaItem } from "../../media/media-item";

const FilesById = createContext(new Map<string, MediaItem>());

/** Tells the answers below it where their files are. */
export function FilesProvider({
  media,
  children,
}: {
  media: MediaItem[];
  children: ReactNode;
}): ReactNode {
  const byId = useMemo(
    () => new Map(media.map((item) => [item.id, item])),
    [media],
  );
  return <FilesById value={byId}>{children}</FilesById>;
}

type Props = { label: string; kind: MediaKind; ids: string[] };

export function Files({ label, kind, ids }: Props): ReactNode {
  const byId = use(FilesById);
  const items = ids.map((id) => byId.get(id) ?? { id, kind, uri: undefined });
  return <MediaGrid label={label} items={items} />;
}
