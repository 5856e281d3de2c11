import type { ReactNode } from "react";
import type { Draft } from "../../store/drafts";
import { Banner } from "../../ui/banner";
import { Text } from "../../ui/text";
import { ArchivedNotice } from "./archived-notice";

/** What happened to this draft or its template, if anything did. */
export function DraftNotices({
  draft: { templateId, revision, reviewComment, refusal },
}: {
  draft: Draft;
}): ReactNode {
  const reasons = new Set(Object.values(refusal?.fields ?? {}));
  return (
    <>
      {revision === 1 && <ArchivedNotice templateId={templateId} />}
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
