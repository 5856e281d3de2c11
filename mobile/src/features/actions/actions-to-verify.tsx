import { actionCounts } from "@fieldwork/core/api/actions";
import { counted } from "@fieldwork/core/wording";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useRemote } from "../../api/use-remote";
import { Tag } from "../../ui/tag";
import { ACTION_LOOKS } from "./action-look";

/** For a supervisor's Home. It is left out offline, and with nothing to verify. */
export function ActionsToVerify(): ReactNode {
  const { data: counts, error } = useRemote(
    ["action"],
    "/action-counts",
    actionCounts,
  );
  if (!counts?.completed || error) return null;

  return (
    <Tag
      title={`${counted(counts.completed, "action")} to verify`}
      details={[`${counts.open} still open · ${counts.overdue} overdue`]}
      {...ACTION_LOOKS.completed}
      onPress={() => router.navigate("/actions?group=completed")}
    />
  );
}
