import { MEDIA_NOUNS } from "@fieldwork/core/form/answer-text";
import type { MediaKind } from "@fieldwork/core/form/field";
import { capitalized } from "@fieldwork/core/wording";
import { objectKey } from "../../media/keys";
import type { ReportModel } from "../model/model";
import type { Attachment } from "./blocks";
import type { PictureOf } from "./pictures";

export type Attach = (
  kind: MediaKind,
  mediaIds?: string[],
) => Promise<Attachment[]>;

/** For the files of one submission and of its actions. Each appears once, where it is first asked for. */
export function attacherFor(
  { org, store, linkTo }: ReportModel,
  pictureOf: PictureOf,
  submission_id: string,
): Attach {
  async function attachment(
    kind: MediaKind,
    id: string,
    number: number,
  ): Promise<Attachment> {
    const key = objectKey({ org_id: org.id, submission_id, id });
    const picture = kind === "photo" ? await pictureOf(key) : null;
    const isMissing = !picture && (await store.size(key)) === undefined;
    const name = `${capitalized(MEDIA_NOUNS[kind])} ${number}`;
    return {
      label: isMissing ? `${name} (not received)` : name,
      url: linkTo(id),
      picture,
    };
  }

  const shown = new Set<string>();
  return (kind, mediaIds = []) => {
    const ids = mediaIds.filter((id) => !shown.has(id));
    for (const id of ids) shown.add(id);
    return Promise.all(ids.map((id, index) => attachment(kind, id, index + 1)));
  };
}
