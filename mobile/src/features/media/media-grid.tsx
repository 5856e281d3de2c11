import { MEDIA_NOUNS } from "@fieldwork/core/form/answer-text";
import { useState, type ReactNode } from "react";
import { Row } from "../../ui/row";
import { AudioRow } from "./audio-row";
import type { MediaItem } from "./media-item";
import { MediaTile } from "./media-tile";
import { MediaViewer } from "./media-viewer";

type Props = {
  /** What the items show, such as the question's label. */
  label: string;
  items: MediaItem[];
  onRemove?: (id: string) => void;
};

/** Photos and videos as tiles that open full screen, and recordings as players. */
export function MediaGrid({ label, items, onRemove }: Props): ReactNode {
  const [openId, setOpenId] = useState<string>();
  if (items.length === 0) return null;

  return (
    <Row>
      {items.map((item, index) => {
        const name = `${MEDIA_NOUNS[item.kind]} ${index + 1}`;
        const remove = onRemove && (() => onRemove(item.id));
        return item.kind === "audio" ? (
          <AudioRow
            key={item.id}
            name={name}
            uri={item.uri}
            onRemove={remove}
          />
        ) : (
          <MediaTile
            key={item.id}
            name={name}
            item={item}
            onOpen={() => setOpenId(item.id)}
            onRemove={remove}
          />
        );
      })}
      {openId !== undefined && (
        <MediaViewer
          title={label}
          items={items.filter(({ kind, uri }) => uri && kind !== "audio")}
          firstId={openId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Row>
  );
}
