import {
  analytics,
  analyticsFilter,
  pinsQuery,
  submissionPins,
} from "@fieldwork/core/api/analytics";
import { idParam } from "@fieldwork/core/api/common";
import { Hono } from "hono";
import { requireRole } from "../accounts/authorize";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { validate } from "../http/validate";
import { analyse } from "./analyse";
import { findPins } from "./pins";
import { inSnapshot } from "./snapshot";

const routes = new Hono<MemberEnv>();
export { routes as analyticsRoutes };

routes.get(
  "/templates/:id/analytics",
  describe("Count a template's submissions and their answers", analytics),
  requireRole("supervisor"),
  validate("param", idParam),
  validate("query", analyticsFilter),
  async (c) => {
    const { id } = c.req.valid("param");
    const filter = { ...c.req.valid("query"), template_id: id };
    const now = c.var.parts.now();
    return c.json(
      await inSnapshot(c.var.org, id, (org) => analyse(org, filter, now)),
    );
  },
);

routes.get(
  "/templates/:id/pins",
  describe("Place a template's submissions on a map", submissionPins),
  requireRole("supervisor"),
  validate("param", idParam),
  validate("query", pinsQuery),
  async (c) => {
    const { id } = c.req.valid("param");
    const query = { ...c.req.valid("query"), template_id: id };
    return c.json({
      items: await inSnapshot(c.var.org, id, (org) => findPins(org, query)),
    });
  },
);
