import { idParam } from "@fieldwork/core/api/common";
import { Hono } from "hono";
import { z } from "zod";
import { appPage } from "../http/app-page";
import type { PublicEnv } from "../http/env";
import { describePage } from "../http/openapi";
import { validate } from "../http/validate";

const screenParam = idParam.extend({
  screen: z.enum(["tasks", "actions", "submissions", "sent"]),
});

/** A screen of the phone app that a mail can link to. */
export type AppScreen = z.infer<typeof screenParam>;

export const openPageRoutes = new Hono<PublicEnv>();

openPageRoutes.get(
  "/open/:screen/:id",
  describePage("Open a screen of the app from an e-mail"),
  validate("param", screenParam),
  (c) => {
    const { screen, id } = c.req.valid("param");
    return appPage(c, {
      title: "Open this in Fieldwork",
      text: "It opens in the app, on the phone where you are signed in.",
      path: `/${screen}/${id}`,
    });
  },
);
