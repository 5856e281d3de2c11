import type { Site } from "@fieldwork/core/api/sites";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { LinkRow } from "../../ui/link-row";
import { Panel } from "../../ui/panel";
import { useAction } from "../../ui/use-action";
import { saveSite } from "./save-site";
import { SiteSheet } from "./site-sheet";

/** What a supervisor can do with a site. */
export function SiteControls({ site }: { site: Site }): ReactNode {
  const session = useSession();
  const [editing, setEditing] = useState(false);

  const archiving = useAction(async (archived: boolean) => {
    const question = {
      title: `Archive ${site.name}?`,
      message:
        "Its schedules stop making tasks. Existing tasks and submissions stay.",
      confirmLabel: "Archive",
      destructive: true,
    };
    if (archived && !(await session.device.dialogs.confirm(question))) return;
    await saveSite(session, site.id, { archived });
  });

  return (
    <Panel>
      <Banner
        tone="stop"
        message={archiving.error ?? archiving.fieldErrors.name}
      />
      <View>
        <LinkRow
          icon="clipboard-account"
          label="The team's tasks here"
          onPress={() => router.dismissTo(`/tasks?site_id=${site.id}`)}
        />
        <LinkRow
          icon="pencil"
          label="Edit name or position"
          onPress={() => setEditing(true)}
        />
        {site.archived ? (
          <LinkRow
            icon="archive-arrow-up"
            label="Restore site"
            onPress={() => archiving.run(false)}
          />
        ) : (
          <LinkRow
            icon="archive"
            label="Archive site"
            destructive
            onPress={() => archiving.run(true)}
          />
        )}
      </View>
      {editing && <SiteSheet site={site} onClose={() => setEditing(false)} />}
    </Panel>
  );
}
