import { versionSummary } from "@fieldwork/core/api/templates";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useRemotePages } from "../../../api/use-remote";
import { List } from "../../../ui/list";
import { Loaded } from "../../../ui/loaded";
import { Screen } from "../../../ui/screen";
import { Tag } from "../../../ui/tag";
import { Text } from "../../../ui/text";
import { useFormat } from "../../../ui/use-format";

export function VersionsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const path = `/templates/${id}/versions`;
  const pages = useRemotePages(["template"], path, versionSummary);
  return (
    <Screen title="Versions" scroll={false}>
      <Loaded query={pages}>
        {(versions) => (
          <List
            items={versions}
            keyOf={(version) => version.id}
            render={(version, index) => (
              <Tag
                title={`Version ${version.version}`}
                details={[format.moment(version.published_at)]}
                stamps={index === 0 ? [{ label: "Current", tone: "go" }] : []}
                icon={index === 0 ? "clipboard-check" : "history"}
                tone={index === 0 ? "go" : "neutral"}
                onPress={() => router.push(`${path}/${version.id}`)}
              />
            )}
            empty={
              <Text muted>Publish the template to make its first version.</Text>
            }
            onRefresh={pages.refetch}
            onEndReached={pages.loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}
