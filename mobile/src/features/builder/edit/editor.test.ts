import { describe, expect, test } from "vitest";
import { phoneOf } from "../../../../test/phone";
import { ok, server } from "../../../../test/server";
import { BLANK_TEMPLATE, openEditor } from "./editor";
import { newField } from "./field-kinds";
import { listEdits, startEdit } from "./stored-edits";

const depth = { key: "depth", label: "Depth", type: "number" };
const soil = { key: "soil", label: "Soil", type: "text" };
const water = { key: "water", label: "Water", type: "yesno" };
const trench = { name: "Trench", kind: "inspection", fields: [depth] };

async function designerAtWork(makeTemplate) {
  const designer = await server.founder();
  const phone = await phoneOf(designer);
  await phone.start();
  const id = phone.device.newId();
  await makeTemplate({ designer, phone, id });

  const path = `/templates/${id}`;
  const onServer = () => ok(designer.get(path));
  const reopen = () => openEditor(phone.session, id);
  const saveElsewhere = async (changes) =>
    ok(designer.put(`${path}/draft`, { ...(await onServer()), ...changes }));
  return {
    designer,
    phone,
    path,
    onServer,
    reopen,
    saveElsewhere,
    editor: await reopen(),
  };
}

const editingSaved = () =>
  designerAtWork(({ designer, id }) =>
    ok(designer.post("/templates", { ...trench, id })),
  );
const editingNew = (draft = trench) =>
  designerAtWork(({ phone, id }) =>
    phone.session.store.write([], (sql) => startEdit(sql, id, draft)),
  );

function loseNextReplyTo(phone, pathPart) {
  phone.network.intercept(async ({ method, path }, pass) => {
    if (method === "GET" || !path.includes(pathPart)) return pass();
    phone.network.intercept(null);
    await pass();
    throw new TypeError("Network request failed");
  });
}

describe("an unsaved edit", () => {
  test("is there after a restart without a connection", async () => {
    const { editor, phone, reopen } = await editingSaved();
    editor.change({ name: "Pit" });
    editor.change({ fields: [depth, soil] });

    phone.network.become("offline");
    await phone.start();

    expect((await reopen()).state()).toMatchObject({
      unsaved: true,
      draft: { name: "Pit", fields: [depth, soil] },
    });
  });

  test("is there after signing out and in", async () => {
    const { editor, phone, designer, reopen } = await editingSaved();
    editor.change({ name: "Pit" });

    await phone.runtime.signOut();
    await phone.runtime.signIn(await ok(server.verify(designer.email)));

    expect((await reopen()).state().draft.name).toBe("Pit");
  });

  test("leaves the phone once it is saved", async () => {
    const { editor, phone, onServer } = await editingNew();

    await editor.save();

    expect(await onServer()).toMatchObject(trench);
    expect(await phone.session.store.read(listEdits)).toEqual([]);
  });

  test("that is typed during a save stays unsaved", async () => {
    const { editor, reopen } = await editingNew();

    const saving = editor.save();
    editor.change({ name: "Pit" });
    await saving;

    expect((await reopen()).state()).toMatchObject({
      unsaved: true,
      draft: { name: "Pit" },
      base: { name: "Trench" },
    });
  });

  test("says so when the phone has no room for it", async () => {
    const { editor, phone } = await editingSaved();
    phone.storage.full = true;

    editor.change({ name: "Pit" });

    await expect
      .poll(() => editor.state().storeError)
      .toContain("storage is full");
  });

  test("is gone once it is discarded", async () => {
    const { editor, reopen } = await editingSaved();
    editor.change({ name: "Pit" });

    editor.discard();

    expect((await reopen()).state()).toMatchObject({
      unsaved: false,
      draft: { name: "Trench" },
    });
  });
});

test("a blank template that was never touched is not listed", async () => {
  const { phone } = await editingNew(BLANK_TEMPLATE);

  expect(await phone.session.store.read(listEdits)).toEqual([]);
});

test("a question that was added and left untouched is dropped", async () => {
  const { editor } = await editingSaved();
  editor.change({ fields: [depth, newField("check", editor.keyMaker()(""))] });

  editor.settleNewFields();

  expect(editor.state().draft.fields).toEqual([depth]);
});

describe("when another designer saved first", () => {
  test("saving merges, and saving again stores the work of both", async () => {
    const { editor, saveElsewhere, onServer } = await editingSaved();
    editor.change({ fields: [depth, soil] });
    await saveElsewhere({ fields: [water, depth] });

    const outcomes = [await editor.save(), await editor.save()];

    expect(outcomes).toEqual(["merged", "done"]);
    expect((await onServer()).fields).toEqual([water, depth, soil]);
  });

  test("their changes are not published unseen", async () => {
    const { editor, saveElsewhere, onServer } = await editingSaved();
    await saveElsewhere({ fields: [water] });

    expect(await editor.publish()).toBe("merged");
    expect((await onServer()).current_version).toBe(0);
  });
});

test("a draft is saved without a question if the template was only archived meanwhile", async () => {
  const { editor, designer, path, onServer } = await editingSaved();
  editor.change({ name: "Pit" });
  await ok(designer.post(`${path}/archive`));

  expect(await editor.save()).toBe("done");
  expect((await onServer()).name).toBe("Pit");
});

describe("trying again after a lost reply", () => {
  test("makes no second template", async () => {
    const { editor, phone, designer } = await editingNew();
    loseNextReplyTo(phone, "/templates");
    await expect(editor.save()).rejects.toThrow("could not be reached");

    expect(await editor.save()).toBe("done");
    expect((await ok(designer.get("/templates"))).items).toHaveLength(1);
  });

  test("does not take the designer's own save for someone else's", async () => {
    const { editor, phone } = await editingSaved();
    editor.change({ name: "Pit" });
    loseNextReplyTo(phone, "/draft");
    await expect(editor.save()).rejects.toThrow("could not be reached");
    editor.change({ name: "Deep pit" });

    expect(await editor.save()).toBe("done");
  });

  test("publishes no second version", async () => {
    const { editor, phone, onServer } = await editingSaved();
    loseNextReplyTo(phone, "/publish");
    await expect(editor.publish()).rejects.toThrow("could not be reached");

    expect(await editor.publish()).toBe("done");
    expect((await onServer()).current_version).toBe(1);
  });
});

test("a question that is added and left blank leaves nothing to save", async () => {
  const { editor } = await editingSaved();
  editor.change({ fields: [depth, newField("text", editor.keyMaker()(""))] });

  editor.settleNewFields();

  expect(editor.state().unsaved).toBe(false);
});
