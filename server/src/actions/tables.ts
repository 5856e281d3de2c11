import type { ActionTerms, TermChange } from "@fieldwork/core/api/actions";
import type {
  ActionState,
  ActionStep,
} from "@fieldwork/core/workflow/action-states";
import type { AnswerCopy } from "@fieldwork/core/workflow/answer-copy";
import type { Generated, JSONColumnType, Selectable } from "kysely";

export type ActionTables = {
  /** Never deleted: a phone that is offline may still complete one. */
  actions: ActionTerms &
    AnswerCopy & {
      org_id: string;
      id: string;
      submission_id: string;
      site_id: string | null;
      /** Their completions are still accepted, since they may have worked offline. */
      former_owner_ids: Generated<string[]>;
      raised_by: string;
      raised_at: string;
      /** The time and the number of its latest step. */
      changed_at: string;
      revision: number;
      state: ActionState;
      reopen_comment: string | null;
      /** The terms in the submission's own remark, if it has one for this action. */
      submitted_terms: JSONColumnType<
        ActionTerms | null,
        string | null,
        string | null
      >;
    };
  action_events: {
    org_id: string;
    action_id: string;
    revision: number;
    /** A phone chooses that of a completion. */
    id: Generated<string>;
    actor_id: string;
    at: string;
    step: ActionStep;
    comment: string | null;
    photo_ids: Generated<string[]>;
    changes: JSONColumnType<TermChange[], string | undefined>;
  };
};

export type ActionRow = Selectable<ActionTables["actions"]>;
