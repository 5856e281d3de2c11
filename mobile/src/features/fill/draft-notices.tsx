import type { ReactNode } from "react";
import type { Draft } from "../../store/drafts";
import { Banner } from "../../ui/banner";
import { Text } from "../../ui/text";

/** Why this draft came back, if it did. */
export function DraftNotices({
  draft: { reviewComment, refusal },
}: {
  draft: Draft;
}): ReactNode {
  const reasons = new Set(Object.values(refusal?.fields ?? {}));
  return (
    <>
      {reviewComment ? (
        <Banner
          tone="stop"
          icon="keyboard-return"
          message="Returned by your supervisor"
        >
          <Text selectable>{reviewComment}</Text>
        </Banner>
      ) : null}
      <Banner tone="stop" message={refusal?.message}>
        {[...reasons].map((reason) => (
          <Text key={reason}>{reason}</Text>
        ))}
      </Banner>
    </>
  );
}
