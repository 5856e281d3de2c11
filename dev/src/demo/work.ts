import { randomUUID } from "node:crypto";
import type { DeclaredMedia } from "@fieldwork/core/api/media";
import type { SubmissionRequest } from "@fieldwork/core/api/submissions";
import { task } from "@fieldwork/core/api/tasks";
import type { Values } from "@fieldwork/core/form/answer";
import type { RaisedAction } from "@fieldwork/core/form/remarks";
import type { Dice } from "../dice";
import type { Subject } from "../pictures/scenes";
import type { Photo } from "./album";
import type { DemoForm, Forms } from "./forms";
import { minutesAfter } from "./moments";
import type { DemoSite, Sites } from "./sites";
import type { DemoMember, Team } from "./team";

export type Demo = {
  team: Team;
  sites: Sites;
  forms: Forms;
  album: Photo[];
  dice: Dice;
};

/** Who fills in which form, and where. */
export type Duty = {
  form: DemoForm;
  site: DemoSite;
  operator: DemoMember;
  taskId?: string;
};

/** By the key of a check that fails, the corrective action that is raised on it. */
type Actions = Record<string, RaisedAction>;

type Sent = { path: string; operator: DemoMember; request: SubmissionRequest };

export function assignmentOf({
  form,
  site,
  operator,
}: Duty): Record<string, string> {
  return {
    template_id: form.version.template_id,
    site_id: site.id,
    assignee_id: operator.id,
  };
}

export async function assign(
  { team }: Demo,
  duty: Duty,
  dueAt: Date,
): Promise<Required<Duty>> {
  const { id } = task.parse(
    await team.supervisor.post("/tasks", {
      ...assignmentOf(duty),
      due_at: dueAt,
    }),
  );
  return { ...duty, taskId: id };
}

export function pickPhoto(
  { album, dice }: Demo,
  subject: Subject,
): { file: Blob; declared: Omit<DeclaredMedia, "field_key" | "kind"> } {
  const { file, sha256 } = dice.pick(
    album.filter((photo) => photo.subject === subject),
  );
  return {
    file,
    declared: { id: randomUUID(), mime: file.type, bytes: file.size, sha256 },
  };
}

/** Does what a phone does: sends the answers, then each photo. */
export async function submit(
  demo: Demo,
  { form, site, operator, taskId }: Duty,
  at: Date,
  actions: Actions = {},
): Promise<Sent> {
  const files = new Map<DeclaredMedia, Blob>();

  function takePhoto(field_key: string, subject: Subject): string {
    const { file, declared } = pickPhoto(demo, subject);
    files.set({ ...declared, field_key, kind: "photo" }, file);
    return declared.id;
  }

  const { values, remarks } = form.fillIn({
    authorName: operator.name,
    site,
    at,
    dice: demo.dice,
    failing: Object.keys(actions),
    takePhoto,
  });
  for (const [key, action] of Object.entries(actions))
    remarks[key] = { ...remarks[key], action };

  const minutes = form.usualMinutes * demo.dice.between(0.6, 1.5);
  const request = {
    revision: 1,
    template_version_id: form.version.id,
    task_id: taskId,
    site_id: site.id,
    values,
    remarks,
    media: [...files.keys()],
    started_at: minutesAfter(at, -minutes).toISOString(),
    submitted_at: at.toISOString(),
    duration_s: Math.round(minutes * 60),
  };
  const path = `/submissions/${randomUUID()}`;
  await operator.put(path, request, at);
  for (const [{ id }, file] of files)
    await operator.put(`/media/${id}`, file, at);
  return { path, operator, request };
}

export async function approve(
  { team }: Demo,
  { path, request }: Sent,
  at: Date,
): Promise<void> {
  await team.supervisor.post(
    `${path}/approve`,
    { revision: request.revision },
    at,
  );
}

export async function sendBack(
  { team }: Demo,
  { path, request }: Sent,
  at: Date,
  comment: string,
): Promise<void> {
  await team.supervisor.post(
    `${path}/return`,
    { revision: request.revision, comment },
    at,
  );
}

export async function correct(
  sent: Sent,
  at: Date,
  changes: Values,
): Promise<Sent> {
  const request = {
    ...sent.request,
    revision: sent.request.revision + 1,
    values: { ...sent.request.values, ...changes },
    submitted_at: at.toISOString(),
  };
  await sent.operator.put(sent.path, request, at);
  return { ...sent, request };
}
