import { idParam, pageOf } from "@fieldwork/core/api/common";
import {
  approveRequest,
  receipt,
  returnRequest,
  submission,
  submissionQuery,
  submissionRequest,
  submissionSummary,
} from "@fieldwork/core/api/submissions";
import { MAX_SUBMISSION_BYTES } from "@fieldwork/core/limits";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { Hono } from "hono";
import { requireRole } from "../accounts/authorize";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { Problem } from "../http/problem";
import { validate } from "../http/validate";
import { fingerprintOf } from "./arrival";
import { getSubmission, listSubmissions } from "./queries";
import { receiveRevision, refuseUnlessStored } from "./receive";
import { approveSubmission, returnSubmission } from "./review";

const routes = new Hono<MemberEnv>();
export { routes as submissionRoutes };

routes.put(
  "/submissions/:id",
  describe("Send a submission, or a correction of a returned one", receipt),
  validate("param", idParam),
  validate("json", submissionRequest, MAX_SUBMISSION_BYTES),
  async (c) => {
    const { parts, org, member } = c.var;
    const request = c.req.valid("json");
    const arrival = {
      fingerprint: fingerprintOf(request),
      ...request,
      id: c.req.valid("param").id,
      author_id: member.id,
      received_at: parts.now().toISOString(),
    };
    if (hasRole(member, "operator"))
      return c.json(await receiveRevision(parts.pool, org, arrival));

    const refusal = new Problem(
      "forbidden",
      "Sending a form needs the operator role. Ask an admin for it, then try again.",
    );
    return c.json(await refuseUnlessStored(org, arrival, refusal));
  },
);

routes.get(
  "/submissions",
  describe("List submissions, last received first", pageOf(submissionSummary)),
  requireRole("supervisor", "operator"),
  validate("query", submissionQuery),
  async (c) => {
    const { org, member } = c.var;
    return c.json(await listSubmissions(org, member, c.req.valid("query")));
  },
);

routes.get(
  "/submissions/:id",
  describe("Read a submission with its files and audit trail", submission),
  requireRole("supervisor", "operator"),
  validate("param", idParam),
  async (c) => {
    const { parts, org, member } = c.var;
    const { id } = c.req.valid("param");
    return c.json(await getSubmission(parts, org, member, id));
  },
);

routes.post(
  "/submissions/:id/approve",
  describe("Approve the revision that was read", submission),
  requireRole("supervisor"),
  validate("param", idParam),
  validate("json", approveRequest),
  async (c) => {
    const { parts, org, member } = c.var;
    const { id } = c.req.valid("param");
    await approveSubmission(org, {
      ...c.req.valid("json"),
      id,
      reviewerId: member.id,
      at: parts.now(),
    });
    return c.json(await getSubmission(parts, org, member, id));
  },
);

routes.post(
  "/submissions/:id/return",
  describe("Return the revision that was read to its author", submission),
  requireRole("supervisor"),
  validate("param", idParam),
  validate("json", returnRequest),
  async (c) => {
    const { parts, org, member } = c.var;
    const { id } = c.req.valid("param");
    await returnSubmission(org, {
      ...c.req.valid("json"),
      id,
      reviewerId: member.id,
      at: parts.now(),
    });
    return c.json(await getSubmission(parts, org, member, id));
  },
);
