import { submission } from "@fieldwork/core/api/submissions";
import { templateVersion } from "@fieldwork/core/api/templates";
import type { FieldDef } from "@fieldwork/core/form/field";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Session } from "../../../account/session";
import { useSession } from "../../../account/session-context";
import {
  READ_AGAIN_MS,
  withSteadyLinks,
  type LinkedSubmission,
} from "./steady-links";

export type ShownSubmission = LinkedSubmission & { fields: FieldDef[] };

/** A submission with its version's fields. Its links keep working while the screen is open. */
export function useSubmission(id: string): UseQueryResult<ShownSubmission> {
  const session = useSession();
  return useQuery({
    queryKey: ["remote", "submission", id],
    meta: { watches: ["submission"] },
    refetchInterval: READ_AGAIN_MS,
    async queryFn({ client, queryKey }) {
      const read = await session.api.get(
        `/submissions/${encodeURIComponent(id)}`,
        submission,
      );
      const shown = client.getQueryData<ShownSubmission>(queryKey);
      return {
        ...withSteadyLinks(read, shown, session.device.clock.now().getTime()),
        fields: await fieldsOf(session, read.template_version_id),
      };
    },
  });
}

async function fieldsOf(
  { api, queries }: Session,
  versionId: string,
): Promise<FieldDef[]> {
  const version = await queries.client.ensureQueryData({
    queryKey: ["remote", "version", versionId],
    queryFn: () => api.get(`/template-versions/${versionId}`, templateVersion),
  });
  return version.fields;
}
