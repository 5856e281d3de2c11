import {
  noticeSettings,
  noticeSettingsChange,
} from "@fieldwork/core/api/notices";
import { Hono } from "hono";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { validate } from "../http/validate";
import { changeNoticeSettings, getNoticeSettings } from "./settings";

const routes = new Hono<MemberEnv>();
export { routes as noticeRoutes };

routes.get(
  "/notice-settings",
  describe("Read which e-mails the member gets", noticeSettings),
  async (c) => c.json(await getNoticeSettings(c.var.org, c.var.member.id)),
);

routes.patch(
  "/notice-settings",
  describe("Turn the member's e-mails on or off", noticeSettings),
  validate("json", noticeSettingsChange),
  async (c) => {
    const { org, member } = c.var;
    return c.json(
      await changeNoticeSettings(org, member.id, c.req.valid("json")),
    );
  },
);
