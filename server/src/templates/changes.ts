import {
  nameOfCopy,
  type DraftRequest,
  type NewTemplateRequest,
  type Template,
  type TemplateVersion,
} from "@fieldwork/core/api/templates";
import {
  publishProblems,
  WHOLE_FORM,
} from "@fieldwork/core/form/publish-check";
import { counted } from "@fieldwork/core/wording";
import { ROLES, type Role } from "@fieldwork/core/workflow/roles";
import { sql, type Selectable, type Updateable } from "kysely";
import { isDeepStrictEqual } from "node:util";
import type { Org } from "../db/org";
import { notFound, Problem } from "../http/problem";
import { withKeysOf } from "./published-keys";
import { getDraft, getVersion, VERSION_COLUMNS } from "./queries";
import type { TemplateTables } from "./tables";

type TemplateRow = Selectable<TemplateTables["templates"]>;

/** Changes to one template take turns. `seenAt` is the `updated_at` that the change builds on. */
async function lockTemplate(
  org: Org,
  id: string,
  seenAt?: string,
): Promise<TemplateRow> {
  const template = await org.db
    .selectFrom("templates")
    .selectAll()
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound("template"));
  if (seenAt && Date.parse(seenAt) !== Date.parse(template.updated_at))
    throw new Problem(
      "conflict",
      "Someone has changed this template since you opened it.",
    );
  return template;
}

async function updateTemplate(
  org: Org,
  id: string,
  columns: Updateable<TemplateTables["templates"]>,
  tell: readonly Role[],
): Promise<void> {
  await org.db
    .updateTable("templates")
    .set(columns)
    // It must move on even within one millisecond, or after the clock was set back.
    .set(
      "updated_at",
      sql`greatest(now(), updated_at + interval '1 millisecond')`,
    )
    .where("id", "=", id)
    .execute();
  org.announce({ entity: "template", id, roles: tell });
}

export async function createTemplate(
  org: Org,
  { id, name, kind, fields }: NewTemplateRequest,
): Promise<Template> {
  const created = await org.db
    .insertInto("templates")
    .values({
      id,
      org_id: org.id,
      name,
      kind,
      draft_name: name,
      draft_kind: kind,
      draft_fields: JSON.stringify(fields),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(
      () => new Problem("conflict", "A template already has this id."),
    );
  org.announce({ entity: "template", id: created.id, roles: ["designer"] });
  return getDraft(org, created.id);
}

export async function copyTemplate(org: Org, id: string): Promise<Template> {
  const { name, kind, fields } = await getDraft(org, id);
  return createTemplate(org, { name: nameOfCopy(name), kind, fields });
}

async function isAsPublished(
  org: Org,
  template: TemplateRow,
  draft: DraftRequest,
): Promise<boolean> {
  if (!template.current_version_id) return false;
  if (draft.name !== template.name || draft.kind !== template.kind)
    return false;
  const version = await getVersion(org, template.current_version_id);
  return isDeepStrictEqual(draft.fields, version.fields);
}

export function saveDraft(
  org: Org,
  id: string,
  draft: DraftRequest,
): Promise<Template> {
  return org.transaction(async (org) => {
    const template = await lockTemplate(org, id, draft.updated_at);
    const { name, kind } = template.current_version > 0 ? template : draft;
    const columns = {
      name,
      kind,
      draft_name: draft.name,
      draft_kind: draft.kind,
      draft_fields: JSON.stringify(draft.fields),
      draft_differs: !(await isAsPublished(org, template, draft)),
    };
    await updateTemplate(org, id, columns, ["designer"]);
    return getDraft(org, id);
  });
}

function checkPublishable({
  state,
  draft_fields,
  published_keys,
}: TemplateRow): void {
  if (state === "archived")
    throw new Problem(
      "conflict",
      "This template is archived. Restore it before publishing.",
    );

  const problems = publishProblems(draft_fields, published_keys);
  const count = Object.keys(problems).length;
  if (count === 0) return;
  const message =
    problems[WHOLE_FORM] ?? `Fix ${counted(count, "field")} before publishing.`;
  throw new Problem("invalid_template", message, problems);
}

export function publishTemplate(
  org: Org,
  id: string,
  seenAt?: string,
): Promise<TemplateVersion> {
  return org.transaction(async (org) => {
    const template = await lockTemplate(org, id, seenAt);
    checkPublishable(template);

    const fields = template.draft_fields;
    const version = await org.db
      .insertInto("template_versions")
      .values({
        org_id: org.id,
        template_id: id,
        version: template.current_version + 1,
        fields: JSON.stringify(fields),
      })
      .returning(VERSION_COLUMNS)
      .executeTakeFirstOrThrow();
    const columns = {
      name: template.draft_name,
      kind: template.draft_kind,
      state: "published" as const,
      current_version: version.version,
      current_version_id: version.id,
      draft_differs: false,
      published_keys: JSON.stringify(
        withKeysOf(fields, template.published_keys),
      ),
    };
    await updateTemplate(org, id, columns, ROLES);
    return { ...version, fields };
  });
}

export function setArchived(
  org: Org,
  id: string,
  archived: boolean,
): Promise<Template> {
  return org.transaction(async (org) => {
    const template = await lockTemplate(org, id);
    const hasVersion = template.current_version > 0;
    const stateInUse = hasVersion ? "published" : "draft";
    const state = archived ? "archived" : stateInUse;
    if (state !== template.state)
      await updateTemplate(
        org,
        id,
        { state },
        hasVersion ? ROLES : ["designer"],
      );
    return getDraft(org, id);
  });
}
