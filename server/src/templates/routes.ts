import { idParam, pageOf, pageQuery } from "@fieldwork/core/api/common";
import {
  template,
  templateRequest,
  templateSummary,
  templateVersion,
} from "@fieldwork/core/api/templates";
import { Hono } from "hono";
import { requireRole } from "../accounts/authorize";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { validate } from "../http/validate";
import {
  createTemplate,
  getVersion,
  listTemplates,
  publishTemplate,
} from "./queries";
import { MAX_TEMPLATE_BYTES } from "@fieldwork/core/limits";

const routes = new Hono<MemberEnv>();
export { routes as templateRoutes };

routes.get(
  "/templates",
  describe("List templates", pageOf(templateSummary)),
  validate("query", pageQuery),
  async (c) => {
    return c.json(
      await listTemplates(c.var.org, c.var.member, c.req.valid("query")),
    );
  },
);

routes.post(
  "/templates",
  describe("Create a template", template),
  requireRole("designer"),
  validate("json", templateRequest, MAX_TEMPLATE_BYTES),
  async (c) => {
    return c.json(await createTemplate(c.var.org, c.req.valid("json")));
  },
);

routes.post(
  "/templates/:id/publish",
  describe("Publish the draft as a new version", templateVersion),
  requireRole("designer"),
  validate("param", idParam),
  async (c) => {
    return c.json(await publishTemplate(c.var.org, c.req.valid("param").id));
  },
);

routes.get(
  "/template-versions/:id",
  describe("Read a published version", templateVersion),
  validate("param", idParam),
  async (c) => {
    return c.json(await getVersion(c.var.org, c.req.valid("param").id));
  },
);
