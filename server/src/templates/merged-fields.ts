import {
  mergeVersions,
  type MergedField,
} from "@fieldwork/core/form/merge-versions";
import type { Org } from "../db/org";

/** The fields of every published version of a template. */
export async function mergedFields(
  org: Org,
  templateId: string,
): Promise<MergedField[]> {
  const versions = await org.db
    .selectFrom("template_versions")
    .select("fields")
    .where("template_id", "=", templateId)
    .orderBy("version", "desc")
    .execute();
  return mergeVersions(versions.map(({ fields }) => fields));
}
