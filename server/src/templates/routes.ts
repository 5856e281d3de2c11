import { idParam, pageOf, pageQuery } from "@fieldwork/core/api/common";
import {
  draftRequest,
  listedTemplate,
  newTemplateRequest,
  publishQuery,
  template,
  templateVersion,
  versionSummary,
} from "@fieldwork/core/api/templates";
import { MAX_TEMPLATE_BYTES } from "@fieldwork/core/limits";
import { Hono } from "hono";
import { requireRole } from "../accounts/authorize";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { validate } from "../http/validate";
import {
  copyTemplate,
  createTemplate,
  publishTemplate,
  saveDraft,
  setArchived,
} from "./changes";
import {
  getTemplate,
  getVersion,
  listTemplates,
  listVersions,
} from "./queries";

const routes = new Hono<MemberEnv>();
export { routes as templateRoutes };

routes.get(
  "/templates",
  describe("List templates", pageOf(listedTemplate)),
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
  validate("json", newTemplateRequest, MAX_TEMPLATE_BYTES),
  async (c) => {
    return c.json(await createTemplate(c.var.org, c.req.valid("json")));
  },
);

routes.get(
  "/templates/:id",
  describe("Read a template", template),
  validate("param", idParam),
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json(await getTemplate(c.var.org, c.var.member, id));
  },
);

routes.put(
  "/templates/:id/draft",
  describe("Save the draft", template),
  requireRole("designer"),
  validate("param", idParam),
  validate("json", draftRequest, MAX_TEMPLATE_BYTES),
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json(await saveDraft(c.var.org, id, c.req.valid("json")));
  },
);

routes.post(
  "/templates/:id/publish",
  describe("Publish the draft as a new version", templateVersion),
  requireRole("designer"),
  validate("param", idParam),
  validate("query", publishQuery),
  async (c) => {
    const { id } = c.req.valid("param");
    const { updated_at } = c.req.valid("query");
    return c.json(await publishTemplate(c.var.org, id, updated_at));
  },
);

routes.post(
  "/templates/:id/archive",
  describe("Take a template out of use", template),
  requireRole("designer"),
  validate("param", idParam),
  async (c) => {
    return c.json(await setArchived(c.var.org, c.req.valid("param").id, true));
  },
);

routes.post(
  "/templates/:id/restore",
  describe("Bring an archived template back", template),
  requireRole("designer"),
  validate("param", idParam),
  async (c) => {
    return c.json(await setArchived(c.var.org, c.req.valid("param").id, false));
  },
);

routes.post(
  "/templates/:id/copy",
  describe("Start a new template from this one's draft", template),
  requireRole("designer"),
  validate("param", idParam),
  async (c) => {
    return c.json(await copyTemplate(c.var.org, c.req.valid("param").id));
  },
);

routes.get(
  "/templates/:id/versions",
  describe("List a template's versions", pageOf(versionSummary)),
  requireRole("designer"),
  validate("param", idParam),
  validate("query", pageQuery),
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json(await listVersions(c.var.org, id, c.req.valid("query")));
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
