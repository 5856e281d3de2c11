import type { Member } from "@fieldwork/core/api/accounts";
import type { Page, PageQuery } from "@fieldwork/core/api/common";
import type {
  ListedTemplate,
  Template,
  TemplateKind,
  TemplateSummary,
  TemplateVersion,
  VersionSummary,
} from "@fieldwork/core/api/templates";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { z } from "zod";
import type { Org } from "../db/org";
import { pageById, readCursor, toPage } from "../http/paging";
import { notFound } from "../http/problem";

const SUMMARY_COLUMNS = [
  "id",
  "org_id",
  "name",
  "kind",
  "state",
  "current_version",
  "current_version_id",
  "updated_at",
] as const;
const LISTED_COLUMNS = [
  ...SUMMARY_COLUMNS,
  "draft_name",
  "draft_kind",
  "draft_differs",
] as const;
export const VERSION_COLUMNS = [
  "id",
  "template_id",
  "version",
  "published_at",
] as const;

type ListedRow = TemplateSummary & {
  draft_name: string;
  draft_kind: TemplateKind;
  draft_differs: boolean;
};

function toListed(
  { draft_name, draft_kind, draft_differs, ...summary }: ListedRow,
  forDesigner: boolean,
): ListedTemplate {
  if (!forDesigner || !draft_differs) return summary;
  return { ...summary, draft: { name: draft_name, kind: draft_kind } };
}

export async function listTemplates(
  org: Org,
  reader: Member,
  page: PageQuery,
): Promise<Page<ListedTemplate>> {
  const isDesigner = hasRole(reader, "designer");
  let query = org.db.selectFrom("templates").select(LISTED_COLUMNS);
  if (!isDesigner) query = query.where("current_version", ">", 0);

  const { items, next_cursor } = await pageById(query, page, "templates");
  return { items: items.map((row) => toListed(row, isDesigner)), next_cursor };
}

/** A template as designers see it. */
export async function getDraft(
  org: Org,
  templateId: string,
): Promise<Template> {
  const { fields, published_keys, ...row } = await org.db
    .selectFrom("templates")
    .select([...LISTED_COLUMNS, "draft_fields as fields", "published_keys"])
    .where("id", "=", templateId)
    .executeTakeFirstOrThrow(() => notFound("template"));
  const listed = toListed(row, true);
  return { ...listed, ...listed.draft, fields, published_keys };
}

export async function getTemplate(
  org: Org,
  reader: Member,
  templateId: string,
): Promise<Template> {
  if (hasRole(reader, "designer")) return getDraft(org, templateId);

  const template = await org.db
    .selectFrom("templates")
    .select([...SUMMARY_COLUMNS, "published_keys"])
    .where("id", "=", templateId)
    .executeTakeFirst();
  if (!template?.current_version_id) throw notFound("template");
  const { fields } = await getVersion(org, template.current_version_id);
  return { ...template, fields };
}

export function getVersion(
  org: Org,
  versionId: string,
): Promise<TemplateVersion> {
  return org.db
    .selectFrom("template_versions")
    .select([...VERSION_COLUMNS, "fields"])
    .where("id", "=", versionId)
    .executeTakeFirstOrThrow(() => notFound("template version"));
}

/** Newest first. */
export async function listVersions(
  org: Org,
  templateId: string,
  page: PageQuery,
): Promise<Page<VersionSummary>> {
  const { current_version } = await org.db
    .selectFrom("templates")
    .select("current_version")
    .where("id", "=", templateId)
    .executeTakeFirstOrThrow(() => notFound("template"));

  const rows = await org.db
    .selectFrom("template_versions")
    .select(VERSION_COLUMNS)
    .where("template_id", "=", templateId)
    .where("version", "<", readCursor(page, z.int32()) ?? current_version + 1)
    .orderBy("version", "desc")
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page, (row) => row.version);
}
