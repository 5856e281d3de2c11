import { describe, expect, test } from "vitest";
import { ok, publish, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();
const designer = await server.founder();
const operator = await server.colleague(designer, ["operator"]);
const stranger = await server.founder();

const depth = { key: "depth", label: "Depth", type: "number" };
const remarks = { key: "remarks", label: "Remarks", type: "text" };
const trench = { name: "Trench", kind: "inspection", fields: [depth] };

const create = (fields = [depth]) =>
  ok(designer.post("/templates", { ...trench, fields }));
const read = (reader, { id }) => ok(reader.get(`/templates/${id}`));
const save = (template, changes) =>
  designer.put(`/templates/${template.id}/draft`, { ...template, ...changes });
const act = (action, { id }) => designer.post(`/templates/${id}/${action}`);

async function published(fields = [depth]) {
  const version = await publish(designer, fields, { name: "Trench" });
  return read(designer, { id: version.template_id });
}

async function republished(template, changes) {
  await ok(save(template, changes));
  await ok(act("publish", template));
  return read(designer, template);
}

async function listed(reader, template) {
  const { items } = await ok(reader.get("/templates?limit=200"));
  return items.find(({ id }) => id === template.id);
}

describe("a draft", () => {
  test("may be half-built", async () => {
    const fields = [{ key: "soil", label: "", type: "choice" }];

    const saved = await ok(save(await create(), { name: "Pit", fields }));

    expect(saved).toMatchObject({ name: "Pit", state: "draft", fields });
  });

  test("is not saved over a change that the designer has not seen", async () => {
    const template = await create();
    await ok(save(template, { name: "First" }));

    const reply = await save(template, { name: "Second" });

    expect(refusalOf(reply)).toBe("409 conflict");
    expect((await read(designer, template)).name).toBe("First");
  });

  test("saved by two designers at once takes only one of them", async () => {
    const template = await create();

    const replies = await Promise.all([save(template, {}), save(template, {})]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("takes updated_at in any spelling of the same instant", async () => {
    const template = await create();
    const updated_at = template.updated_at.replace("Z", "+00:00");

    expect((await save(template, { updated_at })).status).toBe(200);
  });

  test("is created only once under an id that the client names", async () => {
    const { id } = await create();

    const reply = await designer.post("/templates", { ...trench, id });

    expect(refusalOf(reply)).toBe("409 conflict");
  });

  test("does not exist for an operator until it is published", async () => {
    const template = await create();

    const reply = await operator.get(`/templates/${template.id}`);

    expect(refusalOf(reply)).toBe("404 not_found");
    expect(await listed(operator, template)).toBeUndefined();
  });

  test("of a published template stays hidden from an operator", async () => {
    const template = await published();
    await ok(
      save(template, {
        name: "Secret",
        fields: [{ ...remarks, label: "Secret" }],
      }),
    );

    const seen = [
      await read(operator, template),
      await listed(operator, template),
    ];

    expect(seen).toMatchObject([trench, { name: "Trench" }]);
    expect(JSON.stringify(seen)).not.toContain("Secret");
  });

  test("is listed for designers beside the published name", async () => {
    const template = await published();

    await ok(save(template, { name: "Pit" }));

    expect(await listed(designer, template)).toMatchObject({
      name: "Trench",
      draft: { name: "Pit" },
    });
  });

  test("that is changed back to what is published no longer counts as one", async () => {
    const changed = await ok(save(await published(), { fields: [remarks] }));

    const changedBack = await ok(save(changed, { fields: [depth] }));

    expect(changed.draft).toBeDefined();
    expect(changedBack.draft).toBeUndefined();
  });
});

describe("publishing", () => {
  test("shows the new name and fields to an operator", async () => {
    const changes = { name: "Pit", kind: "audit", fields: [remarks] };

    const template = await republished(await published(), changes);

    expect(await read(operator, template)).toMatchObject({
      ...changes,
      current_version: 2,
    });
  });

  test("leaves the earlier version as it was", async () => {
    const first = await published();
    await republished(first, { fields: [remarks] });

    const version = await ok(
      operator.get(`/template-versions/${first.current_version_id}`),
    );

    expect(version).toMatchObject({ version: 1, fields: [depth] });
  });

  test("refuses a form that nobody could submit, field by field", async () => {
    const reply = await act(
      "publish",
      await create([{ ...depth, min: 9, max: 1 }]),
    );

    expect(refusalOf(reply)).toBe("422 invalid_template");
    expect(reply.body.error.fields).toEqual({
      depth: "The minimum is above the maximum.",
    });
  });

  test("refuses another type for a key of any earlier version", async () => {
    const second = await republished(await published(), { fields: [remarks] });
    await ok(save(second, { fields: [{ ...depth, type: "text" }] }));

    const reply = await act("publish", second);

    expect(reply.body.error.fields.depth).toContain(
      "has this as a number field",
    );
  });

  test("remembers the option values of every version", async () => {
    const soil = (value) => ({
      key: "soil",
      label: "Soil",
      type: "choice",
      options: [{ value, label: value }],
    });

    const template = await republished(await published([soil("clay")]), {
      fields: [soil("sand")],
    });

    expect(template.published_keys).toEqual([
      { key: "soil", type: "choice", values: ["clay", "sand"] },
    ]);
  });

  test("twice at once numbers the versions in turn", async () => {
    const template = await create();

    const replies = await Promise.all([
      act("publish", template),
      act("publish", template),
    ]);

    expect(replies.map(({ body }) => body.version).sort()).toEqual([1, 2]);
  });

  test("with updated_at refuses a draft that the designer has not seen", async () => {
    const template = await create();
    await ok(save(template, { fields: [remarks] }));

    const reply = await act(
      `publish?updated_at=${template.updated_at}`,
      template,
    );

    expect(refusalOf(reply)).toBe("409 conflict");
  });
});

test("versions are listed newest first, in pages", async () => {
  const { id } = await republished(await published(), { fields: [remarks] });
  const path = `/templates/${id}/versions?limit=1`;

  const first = await ok(designer.get(path));
  const second = await ok(designer.get(`${path}&cursor=${first.next_cursor}`));

  expect(first.items).toMatchObject([{ version: 2 }]);
  expect(second).toMatchObject({ items: [{ version: 1 }], next_cursor: null });
});

describe("an archived template", () => {
  test("is listed as archived for an operator", async () => {
    const template = await published();

    await ok(act("archive", template));

    expect((await listed(operator, template)).state).toBe("archived");
  });

  test("cannot be published", async () => {
    const template = await ok(act("archive", await create()));

    expect(refusalOf(await act("publish", template))).toBe("409 conflict");
  });

  test.each([
    ["draft", create],
    ["published", published],
  ])("is restored to %s, as it was", async (state, make) => {
    const template = await ok(act("archive", await make()));

    expect((await ok(act("restore", template))).state).toBe(state);
  });
});

test("a copy has the draft's fields and no versions", async () => {
  const copy = await ok(act("copy", await published()));

  expect(copy).toMatchObject({
    name: "Trench (copy)",
    fields: [depth],
    current_version: 0,
    published_keys: [],
  });
});

describe.each([
  ["PUT", "/draft", { ...trench, updated_at: "2027-01-01T00:00:00Z" }],
  ["POST", "/publish", undefined],
  ["POST", "/archive", undefined],
  ["POST", "/restore", undefined],
  ["POST", "/copy", undefined],
  ["GET", "/versions", undefined],
])("%s /templates/:id%s", (method, action, body) => {
  const sendAs = async (person) =>
    person.send(method, `/templates/${(await create()).id}${action}`, body);

  test("needs the designer role", async () => {
    expect(refusalOf(await sendAs(operator))).toBe("403 forbidden");
  });

  test("does not find another organization's template", async () => {
    expect(refusalOf(await sendAs(stranger))).toBe("404 not_found");
  });
});
