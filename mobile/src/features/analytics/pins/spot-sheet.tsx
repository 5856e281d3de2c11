import type { Bbox } from "@fieldwork/core/api/bbox";
import {
  submissionSummary,
  type SubmissionFilter,
} from "@fieldwork/core/api/submissions";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { withQuery } from "../../../api/api";
import { useRemotePages } from "../../../api/use-remote";
import { List } from "../../../ui/list";
import { Loaded } from "../../../ui/loaded";
import { Sheet } from "../../../ui/sheet";
import { SubmissionTag } from "../../submissions/submission-tag";

type Props = { filter: SubmissionFilter; bbox: Bbox; onClose: () => void };

/** The submissions at one spot of the map, however many there are. */
export function SpotSheet({ filter, bbox, onClose }: Props): ReactNode {
  const pages = useRemotePages(
    ["submission"],
    withQuery("/submissions", { ...filter, bbox: bbox.join() }),
    submissionSummary,
  );

  // A sheet covers every screen, so it steps aside for a submission opened from it.
  if (!useIsFocused()) return null;
  return (
    <Sheet title="Submissions here" scroll={false} onClose={onClose}>
      <Loaded query={pages}>
        {(submissions) => (
          <List
            items={submissions}
            keyOf={({ id }) => id}
            render={(submission) => <SubmissionTag submission={submission} />}
            onEndReached={pages.loadMore}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
