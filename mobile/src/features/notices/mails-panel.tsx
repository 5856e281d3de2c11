import {
  NOTICE_KINDS,
  noticeSettings,
  type NoticeKind,
} from "@fieldwork/core/api/notices";
import { hasRole, type Role } from "@fieldwork/core/workflow/roles";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useRemote } from "../../api/use-remote";
import { Banner } from "../../ui/banner";
import { Heading, Panel } from "../../ui/panel";
import { Text } from "../../ui/text";
import { Toggle } from "../../ui/toggle";
import { useAction } from "../../ui/use-action";

/** One with a `role` is never sent to anyone else. */
const MAILS: Record<NoticeKind, { label: string; role?: Role }> = {
  task: { label: "A new task for me", role: "operator" },
  action: { label: "A new or reopened action for me" },
  return: { label: "A submission returned to me", role: "operator" },
  findings: { label: "A submission with findings", role: "supervisor" },
  overdue: { label: "What is overdue, each morning" },
};

export function MailsPanel(): ReactNode {
  const { member } = useSession();
  const { data, error } = useRemote(
    ["member"],
    "/notice-settings",
    noticeSettings,
  );
  const kinds = NOTICE_KINDS.filter((kind) => {
    const { role } = MAILS[kind];
    return !role || hasRole(member, role);
  });

  return (
    <>
      <Heading>E-mail me about</Heading>
      <Panel>
        {data ? (
          kinds.map((kind) => (
            <MailToggle key={kind} kind={kind} isOn={data[kind]} />
          ))
        ) : (
          <Text muted>
            {error ? "Connect to choose which e-mails you get." : "Loading…"}
          </Text>
        )}
      </Panel>
    </>
  );
}

function MailToggle({
  kind,
  isOn,
}: {
  kind: NoticeKind;
  isOn: boolean;
}): ReactNode {
  const { api, queries } = useSession();
  const [chosen, setChosen] = useState(isOn);
  const saving = useAction(async (on: boolean) => {
    setChosen(on);
    await api.patch("/notice-settings", { [kind]: on }, noticeSettings);
    await queries.remoteChanged(["member"]);
  });
  return (
    <>
      <Toggle
        label={MAILS[kind].label}
        value={saving.busy ? chosen : isOn}
        onChange={saving.run}
      />
      <Banner tone="stop" message={saving.error} />
    </>
  );
}
