import type { Site } from "@fieldwork/core/api/sites";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { Panel } from "../../ui/panel";
import { SiteActions } from "../actions/site-actions";
import { SiteField } from "../sites/site-field";
import type { Sitting } from "./sitting/sitting";

type Props = { sites: Site[]; sitting: Sitting };

/** Asked only in an organization that keeps a list of sites. */
export function SiteQuestion({ sites, sitting }: Props): ReactNode {
  const siteId = useAtomValue(sitting.siteId);
  if (!sites.some(({ id, archived }) => !archived || id === siteId))
    return null;

  return (
    <Panel>
      <SiteField
        value={siteId ?? undefined}
        onChange={(id) => sitting.setSite(id ?? null)}
      />
      {siteId && <SiteActions siteId={siteId} />}
    </Panel>
  );
}
