import {
  NOTICE_KINDS,
  type NoticeKind,
  type NoticeSettings,
  type NoticeSettingsChange,
} from "@fieldwork/core/api/notices";
import type { Org } from "../db/org";

export async function getNoticeSettings(
  org: Org,
  memberId: string,
): Promise<NoticeSettings> {
  const muted = await org.db
    .selectFrom("muted_notices")
    .select("kind")
    .where("member_id", "=", memberId)
    .execute();
  const isOn = (kind: NoticeKind): boolean =>
    !muted.some((row) => row.kind === kind);
  return {
    task: isOn("task"),
    action: isOn("action"),
    return: isOn("return"),
    findings: isOn("findings"),
    overdue: isOn("overdue"),
  };
}

export function changeNoticeSettings(
  org: Org,
  memberId: string,
  change: NoticeSettingsChange,
): Promise<NoticeSettings> {
  return org.transaction(async (org) => {
    for (const kind of NOTICE_KINDS) {
      const row = { org_id: org.id, member_id: memberId, kind };
      if (change[kind] === false)
        await org.db
          .insertInto("muted_notices")
          .values(row)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      if (change[kind] === true)
        await org.db
          .deleteFrom("muted_notices")
          .where((eb) => eb.and(row))
          .execute();
    }
    return getNoticeSettings(org, memberId);
  });
}
