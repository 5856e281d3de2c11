// A valid request for every route. Each makes afresh whatever it would use up.
import { randomUUID } from "node:crypto";
import { newEmail, ok } from "../../../core/test/people";
import { download, newPhoto, read } from "../../../core/test/submissions";

const template = (org) => ({ id: org.version.template_id });
const draft = async (org) => ({ id: (await org.make.draft()).id });
const invitation = async (org) => ({ id: (await org.make.invitation()).id });
const site = async (org) => ({ id: await org.make.site() });
const task = async (org) => ({ id: await org.make.task() });
const schedule = async (org) => ({ id: await org.make.schedule() });
const layout = async (org) => ({ id: await org.make.layout() });
const submission = async (org) => ({ id: (await org.make.submission()).id });
const action = async (org) => ({ id: (await org.make.submission()).action_id });
const report = (org) => ({ id: org.report.id });

/** A request about `subject`, whose body is `body` or what it gives. */
function sending(body, subject?) {
  return async (org) => ({
    ...(await subject?.(org)),
    body: typeof body === "function" ? await body(org) : body,
  });
}

function completion() {
  const { id, mime, bytes, sha256 } = newPhoto("photos");
  const photos = [{ id, mime, bytes, sha256 }];
  return { id: randomUUID(), revision: 1, note: "Done", photos };
}

async function completedAction(org) {
  const { id } = await action(org);
  await ok(org.owner.post(`/actions/${id}/complete`, completion()));
  return { id };
}

async function newcomer({ server }, email = newEmail()) {
  const { signup_token } = await ok(server.verify(email));
  return { signup_token, display_name: "Nina" };
}

async function refreshToken(org) {
  return { refresh_token: (await org.join("operator")).signIn.refresh_token };
}

function link(url) {
  const { pathname, searchParams } = new URL(url);
  const [, , id, , media_id] = pathname.split("/");
  return { id, media_id, query: Object.fromEntries(searchParams) };
}

async function photoLink(org) {
  return link((await read(org.owner, org.submission)).media[0].url);
}

async function linkInReport(org) {
  const csv = await download(org.server, org.report.url);
  return link(csv.toString().match(/http[^\s",]+\/media\/[^\s",]+/)[0]);
}

/** A route that is not here takes no id and no body. */
const REQUESTS = {
  "POST /auth/code": sending(() => ({ email: newEmail() })),
  "POST /auth/verify": sending(async ({ server }) => {
    const email = newEmail();
    return { email, code: await server.askForCode(email) };
  }),
  "POST /auth/refresh": sending(refreshToken),
  "POST /auth/sign-out": sending(refreshToken),
  "POST /organizations": sending(async (org) => ({
    ...(await newcomer(org)),
    name: "Acme",
    time_zone: "UTC",
  })),
  "POST /invitations/:id/accept": async (org) => {
    const { id, email } = await org.make.invitation();
    return { id, body: await newcomer(org, email) };
  },
  "GET /join/:id": invitation,
  "GET /open/:screen/:id": () => ({ screen: "tasks", id: randomUUID() }),
  "GET /media/:id/file": photoLink,
  "GET /media/:id/thumbnail": photoLink,
  "GET /reports/:id/file": (org) => link(org.report.url),
  "GET /reports/:id/media/:media_id": linkInReport,

  "PATCH /members/:id": (org) => ({
    id: org.bystander.id,
    body: { roles: ["designer"], active: true },
  }),
  "POST /members/:id/sign-out": (org) => ({ id: org.bystander.id }),
  "POST /invitations": sending((org) => org.bodies.invitation()),
  "POST /invitations/:id/resend": invitation,
  "DELETE /invitations/:id": invitation,
  "PATCH /organization": sending({ name: "Renamed", time_zone: "Asia/Tokyo" }),
  "PUT /organization/logo": sending(newPhoto("logo").content),

  "POST /templates": sending((org) => ({
    ...org.bodies.template(),
    id: randomUUID(),
  })),
  "POST /templates/import": () => ({
    query: { filename: "form.csv" },
    body: Buffer.from("type,name,label\ntext,note,Note\n"),
  }),
  "GET /templates/:id": template,
  "PUT /templates/:id/draft": async (org) => {
    const { id, updated_at } = await org.make.draft();
    return { id, body: { ...org.bodies.template(), updated_at } };
  },
  "POST /templates/:id/publish": draft,
  "POST /templates/:id/archive": draft,
  "POST /templates/:id/restore": draft,
  "POST /templates/:id/copy": template,
  "GET /templates/:id/versions": template,
  "GET /templates/:id/report-fields": template,
  "GET /templates/:id/analytics": template,
  "GET /templates/:id/pins": template,
  "GET /template-versions/:id": (org) => ({ id: org.version.id }),

  "POST /sites": sending((org) => org.bodies.site()),
  "PATCH /sites/:id": sending((org) => org.bodies.site(), site),
  "POST /tasks": sending((org) => org.bodies.task()),
  "GET /tasks/:id": task,
  "PATCH /tasks/:id": sending(
    (org) => ({ assignee_id: org.founder.id, due_at: "2099-04-01T16:00:00Z" }),
    task,
  ),
  "POST /tasks/:id/start": task,
  "POST /tasks/:id/cancel": task,
  "POST /schedules": sending((org) => org.bodies.schedule()),
  "GET /schedules/:id": schedule,
  "PUT /schedules/:id": sending((org) => org.bodies.schedule(), schedule),
  "POST /schedules/:id/pause": schedule,
  "POST /schedules/:id/resume": schedule,
  "DELETE /schedules/:id": schedule,

  "PUT /submissions/:id": async (org) => ({
    id: randomUUID(),
    body: await org.bodies.submission(),
  }),
  "GET /submissions/:id": (org) => ({ id: org.submission.id }),
  "POST /submissions/:id/approve": sending({ revision: 1 }, submission),
  "POST /submissions/:id/return": sending(
    { revision: 1, comment: "Redo" },
    submission,
  ),
  "PUT /media/:id": async (org) => {
    const photo = newPhoto("photo");
    const body = await org.bodies.submission(photo);
    await ok(org.owner.put(`/submissions/${randomUUID()}`, body));
    return { id: photo.id, body: photo.content };
  },
  "GET /media/:id": (org) => ({ id: org.submission.photo.id }),

  "POST /actions": sending((org) => ({
    ...org.bodies.actionTerms(),
    id: randomUUID(),
    submission_id: org.submission.id,
    revision: 1,
    path: "depth",
  })),
  "GET /actions/:id": (org) => ({ id: org.submission.action_id }),
  "PATCH /actions/:id": sending(
    (org) => ({ ...org.bodies.actionTerms(), owner_id: org.founder.id }),
    action,
  ),
  "POST /actions/:id/complete": sending(completion, action),
  "POST /actions/:id/cancel": sending({ revision: 1 }, action),
  "POST /actions/:id/verify": sending({ revision: 2 }, completedAction),
  "POST /actions/:id/reopen": sending(
    { revision: 2, comment: "Redo" },
    completedAction,
  ),
  "PATCH /notice-settings": sending({ task: false }),

  "POST /reports": sending((org) => ({
    ...org.bodies.layout(),
    filter: {
      from: "2020-01-01",
      author_id: org.owner.id,
      site_id: org.site_id,
    },
    format: "csv",
  })),
  "GET /reports/:id": report,
  "POST /reports/:id/email": sending(
    { to: [newEmail()], message: "Hi" },
    report,
  ),
  "DELETE /reports/:id": async (org) => ({ id: (await org.make.report()).id }),
  "POST /report-layouts": sending((org) => org.bodies.layout()),
  "PUT /report-layouts/:id": sending((org) => org.bodies.layout(), layout),
  "DELETE /report-layouts/:id": layout,
};

export async function validRequest(org, route) {
  return { route, url: org.server.url, ...(await REQUESTS[route]?.(org)) };
}

export function addressOf({ route, url, query, ...params }) {
  const path = route.split(" ")[1].replace(/:(\w+)/g, (_, name) => {
    if (!(name in params)) throw new Error(`Add ${route} to requests.ts.`);
    return encodeURIComponent(params[name]);
  });
  return `${url}${path}?${new URLSearchParams(query)}`;
}

/** Answers `{ status, code, text }`, where `code` is a refusal's. */
export async function call(request, token?) {
  const { route, body } = request;
  const response = await fetch(addressOf(request), {
    method: route.split(" ")[0],
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...request.headers,
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const { status, headers } = response;
  if (headers.get("content-type") === "text/event-stream") {
    await response.body.cancel();
    return { status, text: "" };
  }
  const text = await response.text();
  return { status, text, code: text.match(/^{"error":{"code":"(\w+)"/)?.[1] };
}

export function callAs(member, request) {
  return call(request, member?.signIn.access_token);
}
