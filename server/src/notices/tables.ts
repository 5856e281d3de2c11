import type { NoticeKind } from "@fieldwork/core/api/notices";

/** Something that has happened, and that has not been mailed yet. */
export type Notice = {
  kind: Exclude<NoticeKind, "overdue">;
  /** The task, action or submission. */
  subject_id: string;
  /** Who is to be told. Null stands for every supervisor. */
  member_id: string | null;
  /** Who did it, and so is not told. Null if the server did. */
  actor_id: string | null;
};

export type NoticeTables = {
  notices: Notice & { org_id: string };
  muted_notices: { org_id: string; member_id: string; kind: NoticeKind };
  /** The last day, in the organization's time zone, that has had its digest. */
  digests: { org_id: string; sent_on: string };
};
