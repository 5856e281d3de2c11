import { itemsOf } from "@fieldwork/core/form/answer";
import { isMediaKind, type MediaKind } from "@fieldwork/core/form/field";
import type { Path } from "@fieldwork/core/form/path";
import { MAX_MEDIA_ITEMS } from "@fieldwork/core/limits";
import type { ReactNode } from "react";
import { FieldFrame } from "../../../ui/field-frame";
import type { Captured } from "../../../store/media";
import { MediaCapture } from "../../media/media-capture";
import { useKeptMedia } from "../../media/use-kept-media";
import { anchorOf } from "../field-anchor";
import { useFilling } from "../filling-context";
import type { InputProps } from "./input-props";

export function MediaInput({
  state: { field, path },
  words,
}: InputProps): ReactNode {
  const { session } = useFilling();
  if (!isMediaKind(field.type)) return null;
  return (
    <FieldFrame {...words}>
      <FormMedia
        path={path}
        label={words.label}
        kind={field.type}
        maxItems={Math.min(field.max_items ?? Infinity, MAX_MEDIA_ITEMS)}
        read={(at) => itemsOf(session.field(at).answer)}
        write={session.setAnswer}
      />
    </FieldFrame>
  );
}

type FormMediaProps = {
  path: Path;
  label: string;
  kind: MediaKind;
  maxItems?: number;
  /** The ids are read anew for each change, since several files may arrive between two renders. */
  read: (path: Path) => string[];
  write: (path: Path, ids: string[]) => void;
};

/** Captures into a list of media ids that a field holds: its answer, or its remark's photos. */
export function FormMedia({
  path,
  read,
  write,
  ...capture
}: FormMediaProps): ReactNode {
  const { session, mediaOwnerId, dropFile, whileAway } = useFilling();
  const { uris, keep } = useKeptMedia(mediaOwnerId);
  const anchor = anchorOf(session, path);

  function change(update: (ids: string[]) => string[]): void {
    const current = anchor.path();
    if (current) write(current, update(read(current)));
  }

  async function add(file: Captured): Promise<void> {
    const id = await keep(file);
    change((ids) => [...ids, id]);
  }

  function remove(id: string): void {
    change((ids) => ids.filter((other) => other !== id));
    dropFile?.(id);
  }

  return (
    <MediaCapture
      {...capture}
      items={read(path).map((id) => ({
        id,
        kind: capture.kind,
        uri: uris[id],
      }))}
      onAdd={add}
      onRemove={remove}
      whileAway={whileAway}
    />
  );
}
