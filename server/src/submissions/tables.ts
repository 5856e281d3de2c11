import type { AuditChange, AuditEvent } from "@fieldwork/core/api/submissions";
import type { Values } from "@fieldwork/core/form/answer";
import type { Finding } from "@fieldwork/core/form/check-submission";
import type { Remarks } from "@fieldwork/core/form/remarks";
import type { Score } from "@fieldwork/core/form/scoring";
import type {
  Flag,
  SubmissionState,
} from "@fieldwork/core/workflow/submission";
import type { Generated, JSONColumnType, Selectable } from "kysely";

type RevisionColumns = {
  revision: number;
  received_at: string;
  started_at: string;
  submitted_at: string;
  duration_s: number;
  media_ids: string[];
  /** A hash of the request, by which a repeat is told from other content. */
  fingerprint: string;
  remarks: JSONColumnType<Remarks>;
  values: JSONColumnType<Values>;
};

export type SubmissionTables = {
  /** A record with its latest revision. */
  submissions: RevisionColumns & {
    org_id: string;
    id: string;
    template_id: string;
    template_version_id: string;
    author_id: string;
    task_id: string | null;
    site_id: string | null;
    state: SubmissionState;
    /** The first revision's `submitted_at` or, with a wrong clock, its `received_at`. */
    filed_at: string;
    /** What `today()` means in the formulas of every revision. */
    today: string;
    gps_lat: number | null;
    gps_lng: number | null;
    gps_accuracy_m: number | null;
    address: string | null;
    review_comment: string | null;
    flags: Flag[];
    score: JSONColumnType<Score | null, string | null, string | null>;
    findings: JSONColumnType<Finding[]>;
  };
  /** A revision moves here when a correction replaces it. */
  earlier_revisions: RevisionColumns & {
    org_id: string;
    submission_id: string;
  };
  audit_events: {
    org_id: string;
    submission_id: string;
    position: Generated<number>;
    id: Generated<string>;
    actor_id: string;
    at: string;
    revision: number;
    action: AuditEvent["action"];
    comment: string | null;
    changes: JSONColumnType<AuditChange[], string | undefined>;
  };
};

export type SubmissionRow = Selectable<SubmissionTables["submissions"]>;
