import { pageOf, pageQuery } from "@fieldwork/core/api/common";
import { standing } from "@fieldwork/core/api/standings";
import { Hono } from "hono";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { validate } from "../http/validate";
import { listStandings } from "./queries";

const routes = new Hono<MemberEnv>();
export { routes as standingRoutes };

routes.get(
  "/standings",
  describe(
    "List how the member's recent and returned submissions stand",
    pageOf(standing),
  ),
  validate("query", pageQuery),
  async (c) => {
    const { org, member, parts } = c.var;
    return c.json(
      await listStandings(org, member, c.req.valid("query"), parts.now()),
    );
  },
);
