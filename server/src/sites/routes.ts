import { idParam, pageOf, pageQuery } from "@fieldwork/core/api/common";
import { site, siteChange, siteRequest } from "@fieldwork/core/api/sites";
import { Hono } from "hono";
import { requireRole } from "../accounts/authorize";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { validate } from "../http/validate";
import { changeSite, createSite, listSites } from "./queries";

const routes = new Hono<MemberEnv>();
export { routes as siteRoutes };

routes.get(
  "/sites",
  describe("List sites", pageOf(site)),
  validate("query", pageQuery),
  async (c) => {
    return c.json(await listSites(c.var.org, c.req.valid("query")));
  },
);

routes.post(
  "/sites",
  describe("Add a site", site),
  requireRole("supervisor"),
  validate("json", siteRequest),
  async (c) => {
    return c.json(await createSite(c.var.org, c.req.valid("json")));
  },
);

routes.patch(
  "/sites/:id",
  describe("Edit, archive or restore a site", site),
  requireRole("supervisor"),
  validate("param", idParam),
  validate("json", siteChange),
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json(await changeSite(c.var.org, id, c.req.valid("json")));
  },
);
