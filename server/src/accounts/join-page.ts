import { idParam } from "@fieldwork/core/api/common";
import { Hono } from "hono";
import { appPage } from "../http/app-page";
import type { PublicEnv } from "../http/env";
import { describePage } from "../http/openapi";
import { validate } from "../http/validate";

export const joinPageRoutes = new Hono<PublicEnv>();

joinPageRoutes.get(
  "/join/:id",
  describePage("Open an invitation in the app"),
  validate("param", idParam),
  (c) =>
    appPage(c, {
      title: "Join your team on Fieldwork",
      text: "Open the app, and sign in with the e-mail address that got the invitation.",
      path: `/join/${c.req.valid("param").id}`,
    }),
);
