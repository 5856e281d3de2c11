import { randomUUID } from "node:crypto";
import { newEmail, ok, publish } from "../../../core/test/people";
import { makeReport } from "../../../core/test/reports";
import { newPhoto, revisionOf, upload } from "../../../core/test/submissions";

const FIELDS = [
  { key: "note", label: "Note", type: "text", max_len: 10_000 },
  { key: "depth", label: "Depth", type: "number", acceptable: { max: 1 } },
  { key: "twice", label: "Twice", type: "calculated", formula: "${depth} * 2" },
  { key: "day", label: "Day", type: "date", show_if: { formula: "true()" } },
  {
    key: "rail",
    label: "Guard rail",
    type: "choice",
    options: [{ value: "fail", label: "Fail", score: 0, finding: true }],
  },
  { key: "photo", label: "Photo", type: "photo", max_items: 2 },
  { key: "where", label: "Where", type: "gps" },
  { key: "signed", label: "Signed", type: "signature" },
  { key: "units", label: "Units", type: "section", repeat: { min: 0 } },
  { key: "tag", label: "Tag", type: "text", regex: "[A-Z]\\d" },
];

const ANSWERS = {
  depth: 1.5,
  day: "2027-03-28",
  rail: "fail",
  where: { source: "device", lat: 45.46, lng: 9.19, accuracy_m: 8 },
  signed: {
    width: 300,
    height: 100,
    strokes: [
      [
        [1, 2],
        [30, 40],
      ],
    ],
  },
  units: [{ tag: "A1" }],
};

/**
 * An organization with a member for each role, and ways to make one of
 * everything in it. Each name and answer in it contains `word`. `owner` is the
 * operator whose tasks, submissions and actions these are.
 */
export async function organizationCalled(server, word) {
  const founder = await server.founder({ name: word, display_name: word });
  const join = (...roles) =>
    server.colleague(founder, roles, { display_name: word });
  const idOf = async (request) => (await ok(request)).id;

  const owner = await join("operator");
  const version = await publish(founder, FIELDS, { name: word });
  const { template_id } = version;
  const site_id = await idOf(founder.post("/sites", { name: word }));
  const assignment = { template_id, assignee_id: owner.id, site_id };

  const bodies = {
    invitation: () => ({ email: newEmail(word), roles: ["operator"] }),
    template: () => ({ name: word, kind: "audit", fields: FIELDS }),
    site: () => ({ name: `${word} ${Math.random()}`, lat: 45, lng: 9 }),
    task: () => ({ ...assignment, due_at: "2099-03-01T16:00:00Z" }),
    schedule: () => ({
      ...assignment,
      repeat: { kind: "monthly", every: 1, day: 31 },
      starts_on: "2027-01-01",
      due_time: "16:00",
    }),
    layout: () => ({ template_id, title: word, fields: ["note"] }),
    actionTerms: () => ({
      title: word,
      owner_id: owner.id,
      due_on: "2099-03-01",
      priority: "high",
    }),
    async submission(photo = newPhoto("photo")) {
      const action = { id: randomUUID(), ...bodies.actionTerms() };
      return revisionOf(
        version,
        { ...ANSWERS, note: word, photo: [photo.id] },
        {
          files: [photo],
          site_id,
          task_id: await make.task(),
          remarks: { rail: { note: word, action } },
        },
      );
    },
  };

  const make = {
    invitation: () => ok(founder.post("/invitations", bodies.invitation())),
    draft: () => ok(founder.post("/templates", bodies.template())),
    site: () => idOf(founder.post("/sites", bodies.site())),
    task: () => idOf(founder.post("/tasks", bodies.task())),
    schedule: () => idOf(founder.post("/schedules", bodies.schedule())),
    layout: () => idOf(founder.post("/report-layouts", bodies.layout())),
    report: () => makeReport(founder, version, "csv"),
    /** With its task, an uploaded photo and an open action. */
    async submission() {
      const photo = newPhoto("photo");
      const body = await bodies.submission(photo);
      const id = await idOf(owner.put(`/submissions/${randomUUID()}`, body));
      await ok(upload(owner, photo));
      return { id, photo, action_id: body.remarks.rail.action.id };
    },
  };

  const submission = await make.submission();
  return {
    server,
    word,
    join,
    founder,
    owner,
    admin: await join("admin"),
    designer: await join("designer"),
    supervisor: await join("supervisor"),
    operator: await join("operator"),
    /** Someone whose roles a request may change. */
    bystander: await join("operator"),
    version,
    site_id,
    submission,
    report: await make.report(),
    bodies,
    make,
  };
}
