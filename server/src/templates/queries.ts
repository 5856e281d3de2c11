import type { Member } from "@fieldwork/core/api/accounts";
import { id, type Page, type PageQuery } from "@fieldwork/core/api/common";
import type {
  Template,
  TemplateRequest,
  TemplateSummary,
  TemplateVersion,
} from "@fieldwork/core/api/templates";
import { hasRole, ROLES } from "@fieldwork/core/workflow/roles";
import { sql } from "kysely";
import type { Org } from "../db/org";
import { readCursor, toPage } from "../http/paging";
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
const VERSION_COLUMNS = [
  "id",
  "template_id",
  "version",
  "fields",
  "published_at",
] as const;

export async function listTemplates(
  org: Org,
  reader: Member,
  page: PageQuery,
): Promise<Page<TemplateSummary>> {
  const after = readCursor(page, id);
  let query = org.db.selectFrom("templates").select(SUMMARY_COLUMNS);
  if (!hasRole(reader, "designer"))
    query = query.where("current_version", ">", 0);
  if (after) query = query.where("id", ">", after);

  const rows = await query
    .orderBy("id")
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page, (row) => row.id);
}

export function getVersion(
  org: Org,
  versionId: string,
): Promise<TemplateVersion> {
  return org.db
    .selectFrom("template_versions")
    .select(VERSION_COLUMNS)
    .where("id", "=", versionId)
    .executeTakeFirstOrThrow(() => notFound("template version"));
}

export async function createTemplate(
  org: Org,
  { name, kind, fields }: TemplateRequest,
): Promise<Template> {
  const created = await org.db
    .insertInto("templates")
    .values({
      org_id: org.id,
      name,
      kind,
      draft_fields: JSON.stringify(fields),
    })
    .returning(SUMMARY_COLUMNS)
    .executeTakeFirstOrThrow();
  org.announce({ entity: "template", id: created.id, roles: ["designer"] });
  return { ...created, fields };
}

export function publishTemplate(
  org: Org,
  templateId: string,
): Promise<TemplateVersion> {
  return org.transaction(async (org) => {
    const template = await org.db
      .selectFrom("templates")
      .select(["current_version", "draft_fields"])
      .where("id", "=", templateId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound("template"));

    const version = await org.db
      .insertInto("template_versions")
      .values({
        org_id: org.id,
        template_id: templateId,
        version: template.current_version + 1,
        fields: JSON.stringify(template.draft_fields),
      })
      .returning(VERSION_COLUMNS)
      .executeTakeFirstOrThrow();
    await org.db
      .updateTable("templates")
      .set({
        state: "published",
        current_version: version.version,
        current_version_id: version.id,
        updated_at: sql`now()`,
      })
      .where("id", "=", templateId)
      .execute();

    org.announce({ entity: "template", id: templateId, roles: ROLES });
    return version;
  });
}
