import { randomUUID } from "node:crypto";
import { ok, publish } from "./people";
import { newPhoto, submit } from "./submissions";

const FIELDS = [
  { key: "tag", label: "Tag number", type: "text" },
  {
    key: "rails",
    label: "Guard rails",
    type: "choice",
    options: [
      { value: "pass", label: "Pass", score: 1 },
      { value: "fail", label: "Fail", score: 0, finding: true },
    ],
  },
];

/** A supervisor, an inspector, a scaffold form, a site, and an owner whose role has nothing to do with field work. */
export async function safetyTeam(server) {
  const supervisor = await server.founder();
  const inspector = await server.colleague(supervisor, ["operator"], {
    display_name: "Ines Inspector",
  });
  const owner = await server.colleague(supervisor, ["designer"], {
    display_name: "Owen Owner",
  });
  const version = await publish(supervisor, FIELDS, {
    name: "Scaffold inspection",
  });
  const site = await ok(supervisor.post("/sites", { name: "North yard" }));

  const newAction = (terms = {}) => ({
    id: randomUUID(),
    title: "Refit the rail",
    owner_id: owner.id,
    due_on: "2099-03-01",
    priority: "high",
    ...terms,
  });

  /** The inspector sends a failed check with a note, a photo and an action. Answers with the action. */
  async function raise(terms?) {
    const action = newAction(terms);
    const photo = newPhoto("rails");
    await submit(
      inspector,
      version,
      { tag: "SC-07", rails: "fail" },
      {
        site_id: site.id,
        remarks: {
          rails: { note: "Loose on lift 3", photos: [photo.id], action },
        },
        files: [photo],
      },
    );
    return readAction(supervisor, action);
  }

  async function raiseAndComplete() {
    const action = await raise();
    const photo = newPhoto("photos");
    await ok(complete(owner, action, { photos: [photo] }));
    await ok(owner.put(`/media/${photo.id}`, photo.content));
    return readAction(supervisor, action);
  }

  const schedule = (repeat) =>
    ok(
      supervisor.post("/schedules", {
        template_id: version.template_id,
        assignee_id: inspector.id,
        site_id: site.id,
        repeat,
        starts_on: "2020-01-01",
        due_time: "23:59",
      }),
    );

  return {
    supervisor,
    inspector,
    owner,
    version,
    site,
    newAction,
    raise,
    raiseAndComplete,
    schedule,
  };
}

export function readAction(member, { id }) {
  return ok(member.get(`/actions/${id}`));
}

export async function stepsOf(member, action) {
  return (await readAction(member, action)).audit.map(({ step }) => step);
}

/** Declares the `photos`, without uploading them. */
export function complete(
  member,
  { id, revision },
  { photos = [], ...details } = {},
) {
  return member.post(`/actions/${id}/complete`, {
    id: randomUUID(),
    revision,
    note: "New coupler fitted",
    photos: photos.map(({ content, ...declared }) => declared),
    ...details,
  });
}

export function verify(supervisor, { id, revision }) {
  return supervisor.post(`/actions/${id}/verify`, { revision });
}

export function reopen(supervisor, { id, revision }, comment = "Still loose") {
  return supervisor.post(`/actions/${id}/reopen`, { revision, comment });
}

export function handOver(supervisor, { id }, owner) {
  return supervisor.patch(`/actions/${id}`, { owner_id: owner.id });
}
