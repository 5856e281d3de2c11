import { expect, onTestFinished, test } from "vitest";
import { newPhone } from "../../test/phone";
import { enqueue } from "./outbox";
import { earliestTry, rest } from "./outbox-turns";
import { openStore } from "./store";

test.each([
  [0, 1],
  [1, 2],
  [2, 4],
  [5, 32],
  [6, 60],
  [70, 60],
])(
  "after %i earlier tries, an item rests for %i minutes",
  async (attempts, minutes) => {
    const store = await openStore(
      newPhone().device.database,
      "member",
      () => {},
    );
    onTestFinished(store.close);

    await store.write([], async (sql) => {
      await enqueue(
        sql,
        { name: "any" },
        { refId: "a", title: "A", payload: {} },
      );
      await sql.run("update outbox set attempts = ?", [attempts]);
      await rest(sql, "all due", { error: "No answer", now: new Date(0) });
    });

    expect((await store.read(earliestTry)) / 60_000).toBe(minutes);
  },
);
