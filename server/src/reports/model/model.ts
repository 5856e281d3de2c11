import type { AnswerSection } from "@fieldwork/core/form/read-submission";
import type { Org } from "../../db/org";
import type { MediaStore } from "../../media/media-store";
import type { Parts } from "../../parts";
import { mediaLink } from "../links";
import type { ReportOrder } from "../tables";
import { arrange } from "./arrange";
import { planBatches, sizeSubmissions } from "./batches";
import { questionnaireOf, type Questionnaire } from "./questions";
import { readBatch, type ReportedSubmission } from "./submissions";

const BATCH_SUBMISSIONS = 250;

/** All that a report says. Every format is written from this. */
export type ReportModel = Questionnaire & {
  order: ReportOrder;
  org: Org;
  store: MediaStore;
  /** Settled when the model is opened, since more may arrive while it is written. */
  submissionIds: string[];
  /** Oldest first and at `most` so many at a time, with only the layout's answers. */
  batches: (most?: number) => AsyncIterable<Iterable<ReportedSubmission>>;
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
  const [questionnaire, submissions] = await Promise.all([
    questionnaireOf(org, order.template_id, order.fields),
    sizeSubmissions(org, order),
  ]);
  const places = new Map(
    questionnaire.questions.map(({ key }, place) => [key, place]),
  );

  function layOut(sections: AnswerSection[]): AnswerSection[] {
    return order.fields.length === 0 ? sections : arrange(sections, places);
  }

  async function* batches(
    most = BATCH_SUBMISSIONS,
  ): AsyncIterable<Iterable<ReportedSubmission>> {
    const plan = planBatches(submissions, most);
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
    submissionIds: submissions.map(({ id }) => id),
    batches,
    shows: (key) => places.has(key),
    linkTo: (mediaId) => mediaLink(parts, order.id, mediaId),
  };
}
