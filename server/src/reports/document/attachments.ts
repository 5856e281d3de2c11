import { MEDIA_NOUNS } from "@fieldwork/core/form/answer-text";
import type { MediaKind } from "@fieldwork/core/form/field";
import { capitalized } from "@fieldwork/core/wording";
import type { ReportModel } from "../model/model";
import type { Attachment } from "./blocks";
import type { PictureOf } from "./pictures";

export type Attach = (
  kind: MediaKind,
  mediaIds?: string[],
) => Promise<Attachment[]>;

/** For the files of one submission and of its actions. Each appears once, where it is first asked for. */
export function attacherFor(
  { linkTo }: ReportModel,
  pictureOf: PictureOf,
  submissionId: string,
): Attach {
  const shown = new Set<string>();
  return (kind, mediaIds = []) => {
    const ids = mediaIds.filter((id) => !shown.has(id));
    for (const id of ids) shown.add(id);
    return Promise.all(
      ids.map(async (id, index) => ({
        label: `${capitalized(MEDIA_NOUNS[kind])} ${index + 1}`,
        url: linkTo(id),
        picture: kind === "photo" ? await pictureOf(submissionId, id) : null,
      })),
    );
  };
}
