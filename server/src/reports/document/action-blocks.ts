import { dateIn } from "@fieldwork/core/calendar";
import { splitPath } from "@fieldwork/core/form/path";
import { dayText } from "@fieldwork/core/formula/calendar";
import { capitalized, dotted } from "@fieldwork/core/wording";
import {
  ACTION_STATE_NAMES,
  isActionOverdue,
  type ActionState,
} from "@fieldwork/core/workflow/action-states";
import type { ReportedAction } from "../model/follow-ups";
import type { ReportModel } from "../model/model";
import { momentText } from "../model/wording";
import type { Tone } from "../palette";
import type { Attach } from "./attachments";
import type { Block, Stamp } from "./blocks";

const STATE_TONES: Record<ActionState, Tone> = {
  open: "info",
  completed: "caution",
  verified: "go",
  cancelled: "neutral",
};

/** The corrective actions on the layout's questions, as they stand now. */
export async function actionBlocks(
  model: ReportModel,
  actions: ReportedAction[],
  attach: Attach,
): Promise<Block[]> {
  const shown = actions.filter(({ path }) => model.shows(splitPath(path).key));
  if (shown.length === 0) return [];

  const aside =
    shown.length < actions.length
      ? `${shown.length} of ${actions.length} shown`
      : "";
  const blocks: Block[] = [
    { kind: "heading", text: "Corrective actions", aside },
  ];
  for (const action of shown) {
    const steps = standingSteps(action);
    blocks.push({
      kind: "tag",
      title: action.title,
      detail: dotted(
        action.owner_name,
        `Due ${dayText(action.due_on)}`,
        `${capitalized(action.priority)} priority`,
      ),
      stamp: stampOf(model, action),
      lines: [
        `From: ${action.question}`,
        ...steps.map(({ step, actor_name, at, comment }) => {
          const deed = `${capitalized(step)} by ${actor_name}, ${momentText(at, model.org.time_zone)}`;
          return comment ? `${deed}: ${comment}` : deed;
        }),
      ],
      attachments: await attach(
        "photo",
        steps.flatMap(({ photo_ids }) => photo_ids),
      ),
    });
  }
  return blocks;
}

/** The steps that led to its present state. Reopening voids those before it. */
function standingSteps({ steps }: ReportedAction): ReportedAction["steps"] {
  const reopened = steps.findLastIndex(({ step }) => step === "reopened");
  return steps
    .slice(Math.max(reopened, 0))
    .filter(({ step }) =>
      ["reopened", "completed", "verified", "cancelled"].includes(step),
    );
}

function stampOf({ order, org }: ReportModel, action: ReportedAction): Stamp {
  if (isActionOverdue(action, dateIn(order.created_at, org.time_zone)))
    return { label: "Overdue", tone: "stop" };
  return {
    label: ACTION_STATE_NAMES[action.state],
    tone: STATE_TONES[action.state],
  };
}
