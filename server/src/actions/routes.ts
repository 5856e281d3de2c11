import {
  action,
  actionChange,
  actionCounts,
  actionFilter,
  actionOutline,
  actionQuery,
  actionRequest,
  actionStanding,
  actionSummary,
  completionReceipt,
  completionRequest,
  reopenRequest,
  seenAction,
} from "@fieldwork/core/api/actions";
import { idParam, pageOf, pageQuery } from "@fieldwork/core/api/common";
import { Hono } from "hono";
import { requireRole } from "../accounts/authorize";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { validate } from "../http/validate";
import { changeAction, judgeAction } from "./changes";
import { completeAction } from "./complete";
import {
  countActions,
  getAction,
  listActions,
  listSiteActions,
} from "./queries";
import { raiseInReview } from "./raise";
import { listActionStandings } from "./standings";
import type { Actor } from "./steps";

const routes = new Hono<MemberEnv>();
export { routes as actionRoutes };

function actorOf({ member, parts }: MemberEnv["Variables"]): Actor {
  return { actor_id: member.id, at: parts.now().toISOString() };
}

routes.get(
  "/actions",
  describe(
    "List actions: all for a supervisor, else those one owns or raised",
    pageOf(actionSummary),
  ),
  validate("query", actionQuery),
  async (c) => {
    const { org, member, parts } = c.var;
    return c.json(
      await listActions(org, member, c.req.valid("query"), parts.now()),
    );
  },
);

routes.get(
  "/action-counts",
  describe("Count actions by state", actionCounts),
  requireRole("supervisor"),
  validate("query", actionFilter),
  async (c) => {
    const { org, parts } = c.var;
    return c.json(await countActions(org, c.req.valid("query"), parts.now()));
  },
);

routes.get(
  "/site-actions",
  describe("List the open actions at sites, in outline", pageOf(actionOutline)),
  requireRole("supervisor", "operator"),
  validate("query", pageQuery),
  async (c) => c.json(await listSiteActions(c.var.org, c.req.valid("query"))),
);

routes.get(
  "/action-standings",
  describe(
    "List what the server has of the member's completions",
    pageOf(actionStanding),
  ),
  validate("query", pageQuery),
  async (c) => {
    const { org, member, parts } = c.var;
    return c.json(
      await listActionStandings(org, member, c.req.valid("query"), parts.now()),
    );
  },
);

routes.post(
  "/actions",
  describe("Raise an action from a submission's answer", action),
  requireRole("supervisor"),
  validate("json", actionRequest),
  async (c) => {
    const { org, member, parts } = c.var;
    const request = c.req.valid("json");
    await raiseInReview(org, request, actorOf(c.var));
    return c.json(await getAction(parts, org, member, request.id));
  },
);

routes.get(
  "/actions/:id",
  describe("Read an action with its photos and audit trail", action),
  validate("param", idParam),
  async (c) => {
    const { org, member, parts } = c.var;
    return c.json(await getAction(parts, org, member, c.req.valid("param").id));
  },
);

routes.patch(
  "/actions/:id",
  describe(
    "Change an open action's title, owner, due date or priority",
    action,
  ),
  requireRole("supervisor"),
  validate("param", idParam),
  validate("json", actionChange),
  async (c) => {
    const { org, member, parts } = c.var;
    const { id } = c.req.valid("param");
    await changeAction(org, id, c.req.valid("json"), actorOf(c.var));
    return c.json(await getAction(parts, org, member, id));
  },
);

routes.post(
  "/actions/:id/complete",
  describe("Complete one's own action", completionReceipt),
  validate("param", idParam),
  validate("json", completionRequest),
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json(
      await completeAction(c.var.org, id, c.req.valid("json"), actorOf(c.var)),
    );
  },
);

const VERDICTS = [
  { path: "verify", step: "verified", request: seenAction },
  { path: "reopen", step: "reopened", request: reopenRequest },
  { path: "cancel", step: "cancelled", request: seenAction },
] as const;

for (const { path, step, request } of VERDICTS) {
  routes.post(
    `/actions/:id/${path}`,
    describe(`Mark an action as ${step}, unless it has changed`, action),
    requireRole("supervisor"),
    validate("param", idParam),
    validate("json", request),
    async (c) => {
      const { org, member, parts } = c.var;
      const { id } = c.req.valid("param");
      const verdict = { ...c.req.valid("json"), step };
      await judgeAction(org, id, verdict, actorOf(c.var));
      return c.json(await getAction(parts, org, member, id));
    },
  );
}
