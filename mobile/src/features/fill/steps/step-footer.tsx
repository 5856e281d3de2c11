import type { ReactNode } from "react";
import { Button } from "../../../ui/button";
import { IconButton } from "../../../ui/icon-button";
import { Row } from "../../../ui/row";
import { useFilling, useSummary } from "../filling-context";
import { stepAfter, stepBefore } from "./steps";
import type { Walk } from "./use-walk";

type Props = { walk: Walk; submitting: boolean; onSubmit: () => void };

/** Next, then Submit. Submit comes along to wherever "to fix" leads, which saves paging back to the end. */
export function StepFooter({ walk, submitting, onSubmit }: Props): ReactNode {
  const { session } = useFilling();
  const { problems } = useSummary();
  const before = stepBefore(session, walk.step);
  const after = stepAfter(session, walk.step);

  if (after && walk.pointedAt === undefined) {
    const endsEntries =
      walk.step.entry !== undefined && after.entry === undefined;
    return (
      <Row>
        {before && (
          <Button
            kind="plain"
            icon="chevron-left"
            label={
              walk.step.entry !== before.entry ? "All entries" : "Previous"
            }
            onPress={() => walk.goTo(before)}
          />
        )}
        <Button
          grow
          label={endsEntries ? "Done" : "Next"}
          onPress={() => walk.goTo(after)}
        />
      </Row>
    );
  }
  return (
    <Row>
      {before && (
        <IconButton
          icon="chevron-left"
          label="Previous"
          onPress={() => walk.goTo(before)}
        />
      )}
      {after && (
        <IconButton
          icon="chevron-right"
          label="Next"
          onPress={() => walk.goTo(after)}
        />
      )}
      {problems > 0 && (
        <Button
          kind="secondary"
          label={`${problems} to fix`}
          onPress={walk.goToProblem}
        />
      )}
      <Button
        grow
        label="Submit"
        disabled={problems > 0}
        busy={submitting}
        onPress={onSubmit}
      />
    </Row>
  );
}
