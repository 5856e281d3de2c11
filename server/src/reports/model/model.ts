import type { AnswerSection } from "@fieldwork/core/form/read-submission";
import type { Org } from "../../db/org";
import type { MediaStore } from "../../media/media-store";
import type { Parts } from "../../parts";
import { mediaLink } from "../links";
import type { ReportOrder } from "../tables";
import { arrange } from "./arrange";
import { questionnaireOf, type Questionnaire } from "./questions";
import { planBatches, readBatch, type ReportedSubmission } from "./submissions";

/** All that a report says. Every format is written from this. */
export type ReportModel = Questionnaire & {
  order: ReportOrder;
  org: Org;
  store: MediaStore;
  count: number;
  /** Oldest first, with only the layout's answers. It can be read once. */
  batches: AsyncIterable<Iterable<ReportedSubmission>>;
  /** Whether the layout has this question. */
  shows: (key: string) => boolean;
  linkTo: (mediaId: string) => string;
};

/** `onProgress` hears what share of the submissions the writer has taken. */
export async function openModel(
  parts: Parts,
  org: Org,
  order: ReportOrder,
  onProgress?: (share: number) => Promise<void>,
): Promise<ReportModel> {
  const [questionnaire, plan] = await Promise.all([
    questionnaireOf(org, order.template_id, order.fields),
    planBatches(org, order),
  ]);
  const places = new Map(
    questionnaire.questions.map(({ key }, place) => [key, place]),
  );

  function layOut(sections: AnswerSection[]): AnswerSection[] {
    return order.fields.length === 0 ? sections : arrange(sections, places);
  }

  async function* batches(): AsyncIterable<Iterable<ReportedSubmission>> {
    for (const [index, ids] of plan.entries()) {
      yield await readBatch(org, ids, layOut);
      await onProgress?.((index + 1) / plan.length);
    }
  }

  return {
    ...questionnaire,
    order,
    org,
    store: parts.mediaStore,
    count: plan.flat().length,
    batches: batches(),
    shows: (key) => places.has(key),
    linkTo: (mediaId) => mediaLink(parts, order.id, mediaId),
  };
}
