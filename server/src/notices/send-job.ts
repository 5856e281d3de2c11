import { hasRole } from "@fieldwork/core/workflow/roles";
import { TO_DO_STATES } from "@fieldwork/core/workflow/task-states";
import { sql } from "kysely";
import { selectActions } from "../actions/queries";
import type { Org } from "../db/org";
import type { Job } from "../jobs/queue";
import type { Parts } from "../parts";
import { selectSubmissions } from "../submissions/queries";
import { selectTasks } from "../tasks/queries";
import { mailEachOrg } from "./each-org";
import { actionItem, returnItem, submissionItem, taskItem } from "./items";
import { queueLetter, type Item } from "./letter";
import { listRecipients, type Recipient } from "./recipients";
import type { Notice } from "./tables";

type Topic = {
  kind: Notice["kind"];
  one: string;
  many: string;
  /** Leaves out what is no longer news, such as a task that was cancelled since. */
  read: (org: Org, ids: string[]) => Promise<Item[]>;
};

/** To the assignee of a schedule that repeats more than once a week, only the first task is news. */
const IS_ROUTINE = sql<boolean>`exists (
  select from tasks earlier join schedules on schedules.id = earlier.schedule_id
  where schedules.id = tasks.schedule_id
    and schedules.assignee_id = tasks.assignee_id and earlier.assignee_id = tasks.assignee_id
    and earlier.state <> 'cancelled'
    and earlier.due_at < tasks.due_at and earlier.due_at > tasks.due_at - interval '6.5 days'
)`;

const TOPICS: Topic[] = [
  {
    kind: "task",
    one: "New task",
    many: "new tasks",
    async read(org, ids) {
      const tasks = await selectTasks(org)
        .where(sql<boolean>`tasks.id = any(${ids})`)
        .where("tasks.state", "in", TO_DO_STATES)
        .where((eb) => eb.not(IS_ROUTINE))
        .orderBy("tasks.due_at")
        .execute();
      return tasks.map((task) => taskItem(task, org.time_zone));
    },
  },
  {
    kind: "action",
    one: "Action for you",
    many: "actions for you",
    async read(org, ids) {
      const actions = await selectActions(org)
        .where(sql<boolean>`actions.id = any(${ids})`)
        .where("state", "=", "open")
        .orderBy("due_on")
        .execute();
      return actions.map(actionItem);
    },
  },
  {
    kind: "return",
    one: "Returned to you",
    many: "submissions returned to you",
    async read(org, ids) {
      const submissions = await selectSubmissions(org, { state: "returned" })
        .where(sql<boolean>`id = any(${ids})`)
        .orderBy("received_at")
        .execute();
      return submissions.map(returnItem);
    },
  },
  {
    kind: "findings",
    one: "Findings",
    many: "submissions with findings",
    async read(org, ids) {
      const submissions = await selectSubmissions(org, {})
        .where(sql<boolean>`id = any(${ids}) and findings <> '[]'`)
        .orderBy("received_at")
        .execute();
      return submissions.map(submissionItem);
    },
  },
];

/** Runs each minute, so that a burst, such as a phone's whole outbox, makes one mail. */
export const sendNoticesJob: Job<unknown> = {
  name: "send-notices",
  cron: "* * * * *",
  async run(parts) {
    const organizations = await parts.db
      .selectFrom("organizations")
      .selectAll()
      .where("id", "in", parts.db.selectFrom("notices").select("org_id"))
      .execute();
    await mailEachOrg(parts, organizations, queueNotices);
  },
};

/** Notices leave in the transaction that queues their mails, so each is mailed by one process. */
async function queueNotices(parts: Parts, org: Org): Promise<void> {
  const taken = await org.db.deleteFrom("notices").returningAll().execute();
  const recipients = await listRecipients(org);

  for (const { kind, one, many, read } of TOPICS) {
    const notices = taken.filter((notice) => notice.kind === kind);
    if (notices.length === 0) continue;
    const news = await read(
      org,
      notices.map((notice) => notice.subject_id),
    );

    for (const recipient of recipients) {
      if (recipient.muted.includes(kind)) continue;
      const items = newsFor(recipient, notices, news);
      const [first] = items;
      if (!first) continue;

      const heading = items.length === 1 ? one : `${items.length} ${many}`;
      await queueLetter(parts, org, {
        to: recipient.email,
        subject: items.length === 1 ? `${heading}: ${first.title}` : heading,
        lists: [{ heading, items }],
      });
    }
  }
}

function newsFor(
  recipient: Recipient,
  notices: Notice[],
  news: Item[],
): Item[] {
  function subjectsFor(memberId: string | null): Set<string> {
    const addressed = notices.filter(
      ({ member_id, actor_id }) =>
        member_id === memberId && actor_id !== recipient.id,
    );
    return new Set(addressed.map((notice) => notice.subject_id));
  }

  const own = subjectsFor(recipient.id);
  const supervised = hasRole(recipient, "supervisor")
    ? subjectsFor(null)
    : new Set();
  // Work that has gone to someone else meanwhile is left out.
  return news.filter(
    ({ id, member_id }) =>
      supervised.has(id) || (own.has(id) && member_id === recipient.id),
  );
}
