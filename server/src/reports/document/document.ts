import { dateIn } from "@fieldwork/core/calendar";
import { dayText } from "@fieldwork/core/formula/calendar";
import { dotted } from "@fieldwork/core/wording";
import { shortened } from "../../import/shortened";
import { readFollowUps, type FollowUp } from "../model/follow-ups";
import type { ReportModel } from "../model/model";
import type { ReportedSubmission } from "../model/submissions";
import { readTotals } from "../model/totals";
import { actionBlocks } from "./action-blocks";
import { answerBlocks, findingBlocks } from "./answer-blocks";
import { attacherFor, type Attach } from "./attachments";
import type { Block, ReportDocument } from "./blocks";
import { figuresOf } from "./figures";
import { logoPicture, picturesFor } from "./pictures";
import { bannerBlock, recordBlocks } from "./record-blocks";

const MAX_FOOTER_TITLE_CHARACTERS = 70;
/** Photos are slow, and progress moves and a deleted report stops only between batches. */
const CHAPTERS_AT_ONCE = 25;

type Chapter = {
  submission: ReportedSubmission;
  number: number;
  followUp: FollowUp;
  attach: Attach;
};

/** The report as something to read. */
export function documentOf(model: ReportModel): ReportDocument {
  const { order, org } = model;
  return {
    title: order.title,
    footer: dotted(
      shortened(dotted(org.name, order.title), MAX_FOOTER_TITLE_CHARACTERS),
      `Made ${dayText(dateIn(order.created_at, org.time_zone))}`,
      `Times in ${org.time_zone}`,
    ),
    blocks: blocksOf(model),
  };
}

async function* blocksOf(model: ReportModel): AsyncIterable<Block> {
  const { order, org, submissionIds } = model;
  const count = submissionIds.length;
  const isSingle = order.filter.submission_id !== undefined;
  const totals = await readTotals(org, submissionIds);

  yield {
    kind: "title",
    organization: org.name,
    logo: await logoPicture(model),
    title: order.title,
    subtitle: dotted(
      order.title === order.template_name ? "" : order.template_name,
      order.filter_text,
    ),
  };
  const figures = figuresOf(totals, isSingle ? undefined : count);
  if (figures.length > 0) yield { kind: "figures", figures };
  if (count === 0)
    yield { kind: "notice", text: "No submissions match this filter." };

  const pictureOf = picturesFor(model, totals.files);
  const chapterBlocks = isSingle ? onItsOwn : amongOthers;
  let numbered = 0;
  for await (const submissions of model.batches(CHAPTERS_AT_ONCE)) {
    const batch = [...submissions];
    const followUpOf = await readFollowUps(
      org,
      batch.map(({ id }) => id),
    );
    const chapters = batch.map((submission, index) =>
      chapterBlocks(model, {
        submission,
        number: numbered + index + 1,
        followUp: followUpOf(submission.id),
        attach: attacherFor(model, pictureOf, submission.id),
      }),
    );
    numbered += batch.length;
    yield* (await Promise.all(chapters)).flat();
  }
}

/** Leads with what went wrong and what is being done about it. */
async function onItsOwn(
  model: ReportModel,
  { submission, followUp, attach }: Chapter,
): Promise<Block[]> {
  return [
    ...recordBlocks(model, submission, followUp),
    ...(await findingBlocks(submission, attach)),
    ...(await actionBlocks(model, followUp.actions, attach)),
    ...(await answerBlocks(submission.sections, attach)),
  ];
}

async function amongOthers(
  model: ReportModel,
  { submission, number, followUp, attach }: Chapter,
): Promise<Block[]> {
  return [
    bannerBlock(model, submission, number),
    ...recordBlocks(model, submission, followUp),
    ...(await answerBlocks(submission.sections, attach)),
    ...(await actionBlocks(model, followUp.actions, attach)),
  ];
}
