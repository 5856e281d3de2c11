import type { AnswerRow } from "@fieldwork/core/form/read-submission";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { submissionAllows } from "@fieldwork/core/workflow/submission";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../../account/session-context";
import { Loaded } from "../../../ui/loaded";
import { Screen } from "../../../ui/screen";
import { RaiseSheet } from "../../actions/raise-sheet";
import { SubmissionActions } from "../../actions/submission-actions";
import { AnswerList } from "../answers/answer-list";
import { AuditSheet } from "./audit-sheet";
import { Overview } from "./overview";
import { viewableFiles } from "./received-files";
import { ReturnSheet } from "./return-sheet";
import { ReviewButtons } from "./review-buttons";
import { useSubmission } from "./use-submission";

export function SubmissionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { member } = useSession();
  const query = useSubmission(id);
  const [sheet, setSheet] = useState<"audit" | "return">();
  const closeSheet = (): void => setSheet(undefined);
  const [raisingFrom, setRaisingFrom] = useState<AnswerRow>();

  const { data } = query;
  const isSupervisor = hasRole(member, "supervisor");
  const canReview =
    data && isSupervisor && submissionAllows(data.state, "approve");

  return (
    <Screen
      title={data?.template_name ?? "Submission"}
      subtitle={data && `Version ${data.template_version}`}
      scroll={false}
      footer={
        canReview && (
          <ReviewButtons
            submission={data}
            onReturn={() => setSheet("return")}
          />
        )
      }
    >
      <Loaded query={query}>
        {(submission) => (
          <AnswerList
            fields={submission.fields}
            values={submission.values}
            remarks={submission.remarks}
            media={viewableFiles(submission)}
            header={
              <>
                <Overview
                  submission={submission}
                  onOpenAudit={() => setSheet("audit")}
                />
                <SubmissionActions id={submission.id} />
              </>
            }
            onRaise={isSupervisor ? setRaisingFrom : undefined}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
      {data && sheet === "audit" && (
        <AuditSheet submission={data} onClose={closeSheet} />
      )}
      {data && sheet === "return" && (
        <ReturnSheet submission={data} onClose={closeSheet} />
      )}
      {data && raisingFrom && (
        <RaiseSheet
          submission={data}
          answer={raisingFrom}
          onClose={() => setRaisingFrom(undefined)}
        />
      )}
    </Screen>
  );
}
