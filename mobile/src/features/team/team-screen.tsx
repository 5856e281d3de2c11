import { colleague, invitation } from "@fieldwork/core/api/accounts";
import { capitalized } from "@fieldwork/core/wording";
import type { Role } from "@fieldwork/core/workflow/roles";
import { useMemo, useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useRemoteList } from "../../api/use-remote";
import { Button } from "../../ui/button";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { MAX_CHOICES_AT_A_GLANCE } from "../../ui/picker-sheet";
import { Screen } from "../../ui/screen";
import { searchOver } from "../../ui/search";
import { NoMatches, SearchBox } from "../../ui/search-box";
import { Tag } from "../../ui/tag";
import { InvitationSheet } from "./invitation-sheet";
import { InviteSheet } from "./invite-sheet";
import { MemberSheet } from "./member-sheet";
import { searchTextOf, teamRows, type TeamRow } from "./team-rows";

export function TeamScreen(): ReactNode {
  const { organization, queries } = useSession();
  const members = useRemoteList(["member"], "/members", colleague);
  const invitations = useRemoteList(["invitation"], "/invitations", invitation);
  const [typed, setTyped] = useState("");
  const [open, setOpen] = useState<TeamRow | { kind: "invite" }>();
  const close = (): void => setOpen(undefined);
  const refetch = (): Promise<void> =>
    queries.remoteChanged(["member", "invitation"]);

  const search = useMemo(
    () =>
      members.data &&
      invitations.data &&
      searchOver(teamRows(members.data, invitations.data), searchTextOf),
    [members.data, invitations.data],
  );

  return (
    <Screen
      title="Team"
      subtitle={organization.name}
      scroll={false}
      footer={
        <Button
          label="Invite"
          icon="account-plus"
          onPress={() => setOpen({ kind: "invite" })}
        />
      }
    >
      <Loaded
        query={{
          data: search,
          error: invitations.error ?? members.error,
          refetch,
        }}
      >
        {(find) => (
          <List
            items={find(typed)}
            keyOf={(row) => row.id}
            render={(row) => <TeamTag row={row} onPress={() => setOpen(row)} />}
            header={
              find("").length > MAX_CHOICES_AT_A_GLANCE && (
                <SearchBox
                  label="Search the team"
                  value={typed}
                  onChange={setTyped}
                />
              )
            }
            empty={<NoMatches />}
            onRefresh={refetch}
          />
        )}
      </Loaded>
      {open?.kind === "invite" && <InviteSheet onClose={close} />}
      {open?.kind === "invitation" && (
        <InvitationSheet invitation={open.invitation} onClose={close} />
      )}
      {open?.kind === "member" && (
        <MemberSheet member={open.member} onClose={close} />
      )}
    </Screen>
  );
}

function rolesText(roles: Role[]): string {
  return capitalized(roles.join(", "));
}

function TeamTag({
  row,
  onPress,
}: {
  row: TeamRow;
  onPress: () => void;
}): ReactNode {
  if (row.kind === "invitation") {
    const { email, roles } = row.invitation;
    return (
      <Tag
        title={email}
        details={[rolesText(roles)]}
        stamps={[{ label: "Invited", tone: "caution" }]}
        icon="email-outline"
        tone="caution"
        onPress={onPress}
      />
    );
  }

  const { display_name, email, roles, active } = row.member;
  return (
    <Tag
      title={display_name}
      details={[email, rolesText(roles)]}
      stamps={active ? [] : [{ label: "Deactivated", tone: "neutral" }]}
      icon={active ? "account-hard-hat" : "account-off"}
      tone={active ? "go" : "neutral"}
      onPress={onPress}
    />
  );
}
