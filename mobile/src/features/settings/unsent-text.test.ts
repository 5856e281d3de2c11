import { expect, test } from "vitest";
import { crew, fillInOffline, stored } from "../../../test/steps/fieldwork";
import { startEdit } from "../builder/edit/stored-edits";
import { unsentText } from "./unsent-text";

test("a template that is only on this phone counts as unsent", async () => {
  const { phone } = await crew();
  await fillInOffline(phone);
  const draft = { name: "Ladder check", kind: "inspection", fields: [] };

  await phone.session.store.write([], (sql) => startEdit(sql, "1", draft));

  expect(await stored(phone, unsentText)).toBe(
    "Not sent yet: 1 edited template, 1 Outbox item.",
  );
});
