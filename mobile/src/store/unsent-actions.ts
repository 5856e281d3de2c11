// The server makes an action when its submission arrives. Until then the phone
// shows its own copy, which lives as long as the submission's outbox item.

import type { ActionOutline } from "@fieldwork/core/api/actions";
import type { Sql } from "../device/storage";
import { listMirrored, type Mirror } from "./mirror";

const ITEMS_OF =
  "select id from outbox where kind = 'submission' and owner_id = ?";

/** Call it once the submission is in the outbox. */
export async function addUnsent<Action extends ActionOutline>(
  sql: Sql,
  mirror: Mirror<Action>,
  action: Action,
  submissionId: string,
): Promise<void> {
  await sql.run(
    `replace into unsent_actions values (?, ?, ?, (${ITEMS_OF} order by id desc))`,
    [mirror.name, action.id, JSON.stringify(action), submissionId],
  );
}

/** Where the server's copy has come ahead of the receipt, that one counts. */
export async function listWithUnsent<Action extends ActionOutline>(
  sql: Sql,
  mirror: Mirror<Action>,
): Promise<Action[]> {
  const rows = await sql.all<{ json: string }>(
    `select json from unsent_actions
     where list = ?1 and id not in (select id from mirrored where list = ?1)`,
    [mirror.name],
  );
  const unsent = rows.map((row) => JSON.parse(row.json) as Action);
  return [...(await listMirrored(sql, mirror)), ...unsent];
}

/** The outbox item that will raise one of the member's own actions, if it is unsent. */
export async function itemRaising(
  sql: Sql,
  id: string,
): Promise<number | null> {
  const [unsent] = await sql.all<{ item_id: number }>(
    "select item_id from unsent_actions where list = 'actions' and id = ?",
    [id],
  );
  return unsent?.item_id ?? null;
}

/** For a submission that leaves the outbox, so that its actions still show until the next pull. */
export async function keepSentActions(
  sql: Sql,
  submissionId: string,
): Promise<void> {
  const sent = `from unsent_actions where item_id in (${ITEMS_OF})`;
  await sql.run(
    `insert or ignore into mirrored select list, id, json ${sent}`,
    [submissionId],
  );
  // Those lists are no longer what their ETags stand for.
  await sql.run(
    `delete from mirrored_pages where list in (select list ${sent})`,
    [submissionId],
  );
}
