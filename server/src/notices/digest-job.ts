import { dateIn, wallClockIn } from "@fieldwork/core/calendar";
import { counted } from "@fieldwork/core/wording";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { overdueAt, selectActions } from "../actions/queries";
import type { Org } from "../db/org";
import type { Job } from "../jobs/queue";
import type { Parts } from "../parts";
import { among, selectTasks } from "../tasks/queries";
import { mailEachOrg } from "./each-org";
import { actionItem, taskItem } from "./items";
import { queueLetter, type Item } from "./letter";
import { listRecipients } from "./recipients";

/** On the organization's clocks. After downtime, the digest goes later that day. */
const DIGEST_TIME = "07:00";

export const sendDigestsJob: Job<unknown> = {
  name: "send-digests",
  cron: "*/5 * * * *",
  async run(parts) {
    const now = parts.now();
    const organizations = await parts.db
      .selectFrom("organizations")
      .leftJoin("digests", "digests.org_id", "organizations.id")
      .selectAll("organizations")
      .select("sent_on")
      .execute();
    const due = organizations.filter(({ time_zone, sent_on }) => {
      const { date, time } = wallClockIn(now, time_zone);
      return time >= DIGEST_TIME && date !== sent_on;
    });
    await mailEachOrg(parts, due, async (parts, org) => {
      if (await claimDay(org, now)) await queueDigests(parts, org, now);
    });
  },
};

/** True for one caller a day, in whichever process. */
async function claimDay(org: Org, now: Date): Promise<boolean> {
  const sent_on = dateIn(now, org.time_zone);
  const claimed = await org.db
    .insertInto("digests")
    .values({ org_id: org.id, sent_on })
    .onConflict((conflict) =>
      conflict
        .column("org_id")
        .doUpdateSet({ sent_on })
        .where("digests.sent_on", "<", sent_on),
    )
    .returning("sent_on")
    .executeTakeFirst();
  return claimed !== undefined;
}

async function queueDigests(parts: Parts, org: Org, now: Date): Promise<void> {
  const overdue = await listOverdue(org, now);
  if (overdue.length === 0) return;

  for (const recipient of await listRecipients(org)) {
    const own = overdue.filter((item) => item.member_id === recipient.id);
    const team = hasRole(recipient, "supervisor")
      ? overdue.filter((item) => item.member_id !== recipient.id)
      : [];
    const all = [...own, ...team];
    if (all.length === 0 || recipient.muted.includes("overdue")) continue;

    await queueLetter(parts, org, {
      to: recipient.email,
      subject: `Overdue: ${countsText(all)}`,
      lists: [
        { heading: "Yours", items: own },
        { heading: "Your team's", items: team },
      ],
    });
  }
}

async function listOverdue(org: Org, now: Date): Promise<Item[]> {
  const actions = await selectActions(org)
    .where(overdueAt(org, now))
    .orderBy("due_on")
    .execute();
  const tasks = await selectTasks(org)
    .where(among("overdue", now))
    .orderBy("tasks.due_at")
    .execute();
  return [
    ...actions.map(actionItem),
    ...tasks.map((task) => taskItem(task, org.time_zone)),
  ];
}

/** Such as "1 action and 2 tasks". */
function countsText(items: Item[]): string {
  const actions = items.filter(({ screen }) => screen === "actions").length;
  const tasks = items.length - actions;
  return [
    actions > 0 && counted(actions, "action"),
    tasks > 0 && counted(tasks, "task"),
  ]
    .filter(Boolean)
    .join(" and ");
}
