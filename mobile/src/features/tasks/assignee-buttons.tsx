import type { Task } from "@fieldwork/core/api/tasks";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { withQuery } from "../../api/api";
import { listDrafts } from "../../store/drafts";
import { startTask } from "../../store/tasks";
import { getTemplate } from "../../store/templates";
import { useStored } from "../../store/use-stored";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/row";
import { useAction } from "../../ui/use-action";
import { useCorrect } from "../home/use-correct";
import { useDiscardDraft } from "../home/use-discard-draft";

/** The way into Form Fill, for a task that is still to do. */
export function AssigneeButtons({ task }: { task: Task }): ReactNode {
  const session = useSession();
  const correcting = useCorrect();
  const discarding = useDiscardDraft();
  const { data } = useStored(
    ["drafts", "templates"],
    ["task-form", task.id],
    async (sql) => ({
      draft: (await listDrafts(sql)).find(({ taskId }) => taskId === task.id),
      template: await getTemplate(sql, task.template_id),
    }),
  );
  const starting = useAction(async () => {
    if (task.state === "open") await startTask(session, task);
    router.navigate(
      withQuery(`/forms/${task.template_id}`, {
        task: task.id,
        site: task.site_id,
      }),
    );
  });
  if (!data) return null;

  const { draft, template } = data;
  const returnedId = task.state === "returned" && task.submission_id;
  if (template?.state === "archived" && !draft && !returnedId)
    return (
      <Banner
        tone="caution"
        message="This form is no longer available. Ask a supervisor to cancel the task."
      />
    );

  return (
    <>
      <Banner
        tone="stop"
        message={starting.error ?? correcting.error ?? discarding.error}
      />
      <Row>
        {draft && (
          <Button
            kind="plain"
            label="Discard draft"
            onPress={() => discarding.run(draft)}
          />
        )}
        {returnedId ? (
          <Button
            grow
            label="Correct answers"
            busy={correcting.busy}
            onPress={() => correcting.run(returnedId)}
          />
        ) : (
          <Button
            grow
            label={task.state === "open" ? "Start" : "Continue"}
            busy={starting.busy}
            onPress={starting.run}
          />
        )}
      </Row>
    </>
  );
}
