import { taskCounts } from "@fieldwork/core/api/tasks";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useRemote } from "../../api/use-remote";
import { Tag } from "../../ui/tag";

/** For a supervisor with no field work of their own. Offline it is left out. */
export function TeamGlance(): ReactNode {
  const { data: counts, error } = useRemote(
    ["task"],
    "/task-counts",
    taskCounts,
  );
  if (!counts || error) return null;

  const { to_do, overdue, submitted } = counts;
  return (
    <Tag
      title="Your team's tasks"
      details={[`${to_do} to do · ${submitted} submitted`]}
      stamps={
        overdue > 0 ? [{ label: `${overdue} overdue`, tone: "stop" }] : []
      }
      icon="clipboard-account"
      tone={overdue > 0 ? "stop" : "info"}
      onPress={() => router.navigate("/tasks")}
    />
  );
}
