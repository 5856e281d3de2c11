import type { Page } from "@fieldwork/core/api/common";
import type {
  Layout,
  LayoutQuery,
  LayoutRequest,
  ReportField,
} from "@fieldwork/core/api/reports";
import type { Org } from "../db/org";
import { pageById } from "../http/paging";
import { notFound } from "../http/problem";
import { questionnaireOf } from "./model/questions";

export async function listReportFields(
  org: Org,
  templateId: string,
): Promise<ReportField[]> {
  const { questions } = await questionnaireOf(org, templateId, []);
  return questions.map(({ key, label, section, removed }) => ({
    key,
    label,
    section,
    removed,
  }));
}

export function listLayouts(
  org: Org,
  request: LayoutQuery,
): Promise<Page<Layout>> {
  let query = org.db.selectFrom("report_layouts").selectAll();
  if (request.template_id)
    query = query.where("template_id", "=", request.template_id);
  return pageById(query, request, "report_layouts");
}

export async function createLayout(
  org: Org,
  request: LayoutRequest,
): Promise<Layout> {
  await questionnaireOf(org, request.template_id, request.fields);
  const layout = await org.db
    .insertInto("report_layouts")
    .values({ ...request, org_id: org.id })
    .returningAll()
    .executeTakeFirstOrThrow();
  announceLayout(org, layout.id);
  return layout;
}

export async function replaceLayout(
  org: Org,
  layoutId: string,
  request: LayoutRequest,
): Promise<Layout> {
  await questionnaireOf(org, request.template_id, request.fields);
  const layout = await org.db
    .updateTable("report_layouts")
    .set(request)
    .where("id", "=", layoutId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound("layout"));
  announceLayout(org, layoutId);
  return layout;
}

export async function deleteLayout(org: Org, layoutId: string): Promise<void> {
  await org.db
    .deleteFrom("report_layouts")
    .where("id", "=", layoutId)
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("layout"));
  announceLayout(org, layoutId);
}

function announceLayout(org: Org, layoutId: string): void {
  org.announce({
    entity: "report_layout",
    id: layoutId,
    roles: ["admin", "supervisor"],
  });
}
