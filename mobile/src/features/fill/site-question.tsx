import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { Panel } from "../../ui/panel";
import { SiteField } from "../sites/site-field";
import { useSites } from "../sites/use-sites";
import type { Sitting } from "./sitting/sitting";

/** Asked only in an organization that keeps a list of sites. */
export function SiteQuestion({ sitting }: { sitting: Sitting }): ReactNode {
  const siteId = useAtomValue(sitting.siteId);
  const sites = useSites().data ?? [];
  if (!sites.some(({ id, archived }) => !archived || id === siteId))
    return null;

  return (
    <Panel>
      <SiteField
        value={siteId ?? undefined}
        onChange={(id) => sitting.setSite(id ?? null)}
      />
    </Panel>
  );
}
