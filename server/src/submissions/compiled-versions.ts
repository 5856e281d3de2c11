import { compileForm, type Form } from "@fieldwork/core/form/compile";
import { MAX_TEMPLATE_BYTES } from "@fieldwork/core/limits";
import { LRUCache } from "lru-cache";
import type { Org } from "../db/org";
import { getVersion } from "../templates/queries";

type CompiledVersion = { templateId: string; form: Form };

// A version never changes, so no process's copy can go stale. Sizes are those
// of the fields as JSON, which a compiled form's memory grows with.
const cache = new LRUCache<string, CompiledVersion>({
  max: 500,
  maxSize: 2 * MAX_TEMPLATE_BYTES,
});

export async function compiledVersion(
  org: Org,
  versionId: string,
): Promise<CompiledVersion> {
  const key = `${org.id}/${versionId}`;
  const cached = cache.get(key);
  if (cached) return cached;

  const { template_id, fields } = await getVersion(org, versionId);
  const compiled = { templateId: template_id, form: compileForm(fields) };
  cache.set(key, compiled, { size: JSON.stringify(fields).length });
  return compiled;
}
