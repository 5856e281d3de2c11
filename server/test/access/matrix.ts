// Who may call what. A new route needs a line here and, if it takes an id or a
// body, a valid request in requests.ts. The tests in this folder do the rest.

/**
 * The status that each caller gets for a valid request. The first four hold
 * that one role. `owner` is the operator whose task, submission, file or action
 * the request names. `outsider` holds every role in another organization, so a
 * 200 there is an answer about that other organization.
 */
export const MATRIX = rowsOf(`
  route                            | admin | designer | supervisor | operator | owner | outsider
  GET /events                      | 200   | 200      | 200        | 200      | 200   | 200
  GET /members                     | 200   | 200      | 200        | 200      | 200   | 200
  PATCH /members/:id               | 200   | 403      | 403        | 403      | 403   | 404
  POST /members/:id/sign-out       | 200   | 403      | 403        | 403      | 403   | 404
  GET /invitations                 | 200   | 403      | 403        | 403      | 403   | 200
  POST /invitations                | 200   | 403      | 403        | 403      | 403   | 200
  POST /invitations/:id/resend     | 200   | 403      | 403        | 403      | 403   | 404
  DELETE /invitations/:id          | 200   | 403      | 403        | 403      | 403   | 404
  PATCH /organization              | 200   | 403      | 403        | 403      | 403   | 200
  POST /organization/leave         | 409   | 403      | 403        | 403      | 403   | 409
  GET /organization/logo           | 200   | 403      | 403        | 403      | 403   | 200
  PUT /organization/logo           | 200   | 403      | 403        | 403      | 403   | 200
  DELETE /organization/logo        | 200   | 403      | 403        | 403      | 403   | 200
  GET /notice-settings             | 200   | 200      | 200        | 200      | 200   | 200
  PATCH /notice-settings           | 200   | 200      | 200        | 200      | 200   | 200

  GET /templates                   | 200   | 200      | 200        | 200      | 200   | 200
  POST /templates                  | 403   | 200      | 403        | 403      | 403   | 200
  POST /templates/import           | 403   | 200      | 403        | 403      | 403   | 200
  GET /templates/:id               | 200   | 200      | 200        | 200      | 200   | 404
  PUT /templates/:id/draft         | 403   | 200      | 403        | 403      | 403   | 404
  POST /templates/:id/publish      | 403   | 200      | 403        | 403      | 403   | 404
  POST /templates/:id/archive      | 403   | 200      | 403        | 403      | 403   | 404
  POST /templates/:id/restore      | 403   | 200      | 403        | 403      | 403   | 404
  POST /templates/:id/copy         | 403   | 200      | 403        | 403      | 403   | 404
  GET /templates/:id/versions      | 403   | 200      | 403        | 403      | 403   | 404
  GET /template-versions/:id       | 200   | 200      | 200        | 200      | 200   | 404

  GET /sites                       | 200   | 200      | 200        | 200      | 200   | 200
  POST /sites                      | 403   | 403      | 200        | 403      | 403   | 200
  PATCH /sites/:id                 | 403   | 403      | 200        | 403      | 403   | 404
  GET /tasks                       | 200   | 200      | 200        | 200      | 200   | 200
  GET /task-counts                 | 403   | 403      | 200        | 403      | 403   | 200
  POST /tasks                      | 403   | 403      | 200        | 403      | 403   | 404
  GET /tasks/:id                   | 404   | 404      | 200        | 404      | 200   | 404
  PATCH /tasks/:id                 | 403   | 403      | 200        | 403      | 403   | 404
  POST /tasks/:id/start            | 403   | 403      | 403        | 403      | 200   | 404
  POST /tasks/:id/cancel           | 403   | 403      | 200        | 403      | 403   | 404
  GET /time-spent                  | 403   | 403      | 200        | 403      | 403   | 200
  GET /schedules                   | 403   | 403      | 200        | 403      | 403   | 200
  POST /schedules                  | 403   | 403      | 200        | 403      | 403   | 404
  GET /schedules/:id               | 403   | 403      | 200        | 403      | 403   | 404
  PUT /schedules/:id               | 403   | 403      | 200        | 403      | 403   | 404
  POST /schedules/:id/pause        | 403   | 403      | 200        | 403      | 403   | 404
  POST /schedules/:id/resume       | 403   | 403      | 200        | 403      | 403   | 404
  DELETE /schedules/:id            | 403   | 403      | 200        | 403      | 403   | 404

  PUT /submissions/:id             | 403   | 403      | 403        | 403      | 200   | 404
  GET /submissions                 | 403   | 403      | 200        | 200      | 200   | 200
  GET /submissions/:id             | 403   | 403      | 200        | 404      | 200   | 404
  POST /submissions/:id/approve    | 403   | 403      | 200        | 403      | 403   | 404
  POST /submissions/:id/return     | 403   | 403      | 200        | 403      | 403   | 404
  GET /standings                   | 200   | 200      | 200        | 200      | 200   | 200
  PUT /media/:id                   | 404   | 404      | 404        | 404      | 200   | 404
  GET /media/:id                   | 404   | 404      | 200        | 404      | 200   | 404

  GET /actions                     | 200   | 200      | 200        | 200      | 200   | 200
  GET /action-counts               | 403   | 403      | 200        | 403      | 403   | 200
  GET /action-standings            | 200   | 200      | 200        | 200      | 200   | 200
  GET /site-actions                | 403   | 403      | 200        | 200      | 200   | 200
  POST /actions                    | 403   | 403      | 200        | 403      | 403   | 404
  GET /actions/:id                 | 404   | 404      | 200        | 404      | 200   | 404
  PATCH /actions/:id               | 403   | 403      | 200        | 403      | 403   | 404
  POST /actions/:id/complete       | 403   | 403      | 403        | 403      | 200   | 404
  POST /actions/:id/verify         | 403   | 403      | 200        | 403      | 403   | 404
  POST /actions/:id/reopen         | 403   | 403      | 200        | 403      | 403   | 404
  POST /actions/:id/cancel         | 403   | 403      | 200        | 403      | 403   | 404

  GET /templates/:id/analytics     | 403   | 403      | 200        | 403      | 403   | 404
  GET /templates/:id/pins          | 403   | 403      | 200        | 403      | 403   | 404
  GET /templates/:id/report-fields | 200   | 403      | 200        | 403      | 403   | 404
  GET /reports                     | 403   | 403      | 200        | 403      | 403   | 200
  POST /reports                    | 403   | 403      | 200        | 403      | 403   | 404
  GET /reports/:id                 | 403   | 403      | 200        | 403      | 403   | 404
  POST /reports/:id/email          | 403   | 403      | 202        | 403      | 403   | 404
  DELETE /reports/:id              | 403   | 403      | 200        | 403      | 403   | 404
  GET /report-layouts              | 200   | 403      | 200        | 403      | 403   | 200
  POST /report-layouts             | 200   | 403      | 403        | 403      | 403   | 404
  PUT /report-layouts/:id          | 200   | 403      | 403        | 403      | 403   | 404
  DELETE /report-layouts/:id       | 200   | 403      | 403        | 403      | 403   | 404
`);

export const MEMBER_ROUTES = MATRIX.map(({ route }) => route);

/** These go by the token in their address. */
export const LINK_ROUTES = [
  "GET /media/:id/file",
  "GET /media/:id/thumbnail",
  "GET /reports/:id/file",
  "GET /reports/:id/media/:media_id",
];

/** These need no access token. */
export const OPEN_ROUTES = [
  "GET /health",
  "GET /openapi.json",
  "GET /join/:id",
  "GET /open/:screen/:id",
  "POST /auth/code",
  "POST /auth/verify",
  "POST /auth/refresh",
  "POST /auth/sign-out",
  "POST /organizations",
  "POST /invitations/:id/accept",
];

export const ALL_ROUTES = [...OPEN_ROUTES, ...LINK_ROUTES, ...MEMBER_ROUTES];

/** A member of `org` whom the route lets in, if it needs one. */
export function rightfulCaller(org, route) {
  const row = MATRIX.find((row) => row.route === route);
  if (!row) return undefined;
  const name = ["owner", "supervisor", "designer", "admin"].find(
    (name) => row[name] !== "403" && row[name] !== "404",
  );
  return org[name];
}

/** A table's rows, each as an object keyed by the first line's headings. */
export function rowsOf(table) {
  const [headings, ...rows] = table
    .trim()
    .split(/\n+/)
    .map((line) => line.split("|").map((cell) => cell.trim()));
  return rows.map((cells) =>
    Object.fromEntries(headings.map((heading, i) => [heading, cells[i]])),
  );
}
