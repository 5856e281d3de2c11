import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { destinationsOf } from "./destinations";

export function MoreScreen(): ReactNode {
  const { member, organization } = useSession();
  return (
    <Screen
      title="More"
      subtitle={`${member.display_name} · ${organization.name}`}
    >
      {destinationsOf(member).more.map(({ path, label, detail, icon }) => (
        <Tag
          key={path}
          title={label}
          details={[detail]}
          icon={icon}
          tone="neutral"
          onPress={() => router.navigate(path)}
        />
      ))}
    </Screen>
  );
}
