import { id, idParam } from "@fieldwork/core/api/common";
import { REPORT_MIMES } from "@fieldwork/core/api/reports";
import { Hono } from "hono";
import type { PublicEnv } from "../http/env";
import { describeLink } from "../http/openapi";
import { validate } from "../http/validate";
import { objectKey } from "../media/keys";
import { linkQuery } from "../media/links";
import { getMedia } from "../media/queries";
import { serveFile } from "../media/serve-file";
import { openFileLink, openMediaLink } from "./links";
import { fileNameOf, getReportRow } from "./queries";

const routes = new Hono<PublicEnv>();
export { routes as reportLinkRoutes };

routes.get(
  "/reports/:id/file",
  describeLink("Download a report through its signed link"),
  validate("param", idParam),
  validate("query", linkQuery),
  async (c) => {
    const { id } = c.req.valid("param");
    const org = await openFileLink(c.var.parts, id, c.req.valid("query").token);
    const report = await getReportRow(org, id);

    const name = encodeURIComponent(fileNameOf(org, report));
    c.header("content-disposition", `attachment; filename*=UTF-8''${name}`);
    return serveFile(c, report.file_key, REPORT_MIMES[report.format]);
  },
);

routes.get(
  "/reports/:id/media/:media_id",
  describeLink("View a file through a link inside a report"),
  validate("param", idParam.extend({ media_id: id })),
  validate("query", linkQuery),
  async (c) => {
    const { id, media_id } = c.req.valid("param");
    const { token } = c.req.valid("query");
    const org = await openMediaLink(c.var.parts, id, media_id, token);
    const media = await getMedia(org, media_id);
    return serveFile(c, objectKey(media), media.mime);
  },
);
