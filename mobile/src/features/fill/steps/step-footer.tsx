import type { ReactNode } from "react";
import { Button } from "../../../ui/button";
import { IconButton } from "../../../ui/icon-button";
import { Row } from "../../../ui/row";
import { useAfterPause } from "../../../ui/use-after-pause";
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
  const showsNext = after !== undefined && walk.pointedAt === undefined;
  // Submit takes the place of Next, and a glove often taps twice.
  const justShowedNext = useAfterPause(showsNext);

  if (showsNext) {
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
        disabled={problems > 0 || justShowedNext}
        busy={submitting}
        onPress={onSubmit}
      />
    </Row>
  );
}
