import { ERROR_STATUS } from "@fieldwork/core/api/errors";
import { importQuery, importResult } from "@fieldwork/core/api/import";
import { MAX_IMPORT_BYTES } from "@fieldwork/core/limits";
import { Hono } from "hono";
import { requireRole } from "../accounts/authorize";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { readBody, validate } from "../http/validate";
import { createTemplate } from "../templates/changes";
import { importIsolated } from "./import-isolated";

const routes = new Hono<MemberEnv>();
export { routes as importRoutes };

routes.post(
  "/templates/import",
  describe("Make a draft from the spreadsheet in the body", importResult),
  requireRole("designer"),
  validate("query", importQuery),
  async (c) => {
    const bytes = await readBody(c, MAX_IMPORT_BYTES);
    const outcome = await importIsolated({ ...c.req.valid("query"), bytes });
    if ("error" in outcome)
      return c.json(outcome, ERROR_STATUS[outcome.error.code]);

    const { draft, rows, notes } = outcome;
    return c.json({
      template: await createTemplate(c.var.org, draft),
      rows,
      notes,
    });
  },
);
