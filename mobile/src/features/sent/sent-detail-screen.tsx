import type { FieldDef } from "@fieldwork/core/form/field";
import { durationText } from "@fieldwork/core/wording";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import type { Sql } from "../../device/storage";
import { listMedia, type StoredMedia } from "../../store/media";
import { getOwnSubmission, type CheckedRequest } from "../../store/submissions";
import { getVersion } from "../../store/templates";
import { useStored } from "../../store/use-stored";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Loaded } from "../../ui/loaded";
import { Fact, Panel } from "../../ui/panel";
import { Screen } from "../../ui/screen";
import { StampRow } from "../../ui/stamp";
import { useFormat } from "../../ui/use-format";
import { SubmissionActions } from "../actions/submission-actions";
import { useCorrect } from "../home/use-correct";
import { AnswerList } from "../submissions/answers/answer-list";
import { viewableFiles } from "../submissions/detail/received-files";
import { SubmissionScreen } from "../submissions/detail/submission-screen";
import { useSubmission } from "../submissions/detail/use-submission";
import { listSentRows, stampsOf, type SentRow } from "./sent-rows";

type Kept = SentRow & {
  request: CheckedRequest;
  fields: FieldDef[];
  media: StoredMedia[];
};

async function readKept(sql: Sql, id: string): Promise<Kept | null> {
  const own = await getOwnSubmission(sql, id);
  const version = own && (await getVersion(sql, own.versionId));
  const row = (await listSentRows(sql)).find((sent) => sent.id === id);
  if (!own || !version || !row) return null;
  return {
    ...row,
    request: own.request,
    fields: version.fields,
    media: await listMedia(sql, id),
  };
}

/** The phone's own copy of a submission or, where it keeps none, the server's. */
export function SentDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const kept = useStored(
    ["submissions", "outbox", "media"],
    ["sent", id],
    (sql) => readKept(sql, id),
  );
  const correcting = useCorrect();
  if (kept.data === null) return <SubmissionScreen />;

  return (
    <Screen
      title={kept.data?.templateName ?? "Sent"}
      scroll={false}
      footer={
        kept.data?.state === "returned" && (
          <>
            <Banner tone="stop" message={correcting.error} />
            <Button
              label="Correct answers"
              icon="pencil"
              onPress={() => correcting.run(id)}
            />
          </>
        )
      }
    >
      <Loaded query={kept}>
        {(sent) => sent && <KeptAnswers sent={sent} />}
      </Loaded>
    </Screen>
  );
}

function KeptAnswers({ sent }: { sent: Kept }): ReactNode {
  const { files } = useSession().device;
  const onServer = useSubmission(sent.id);
  const onPhone = sent.media.flatMap(({ id, kind, path }) =>
    path ? { id, kind, uri: files.uriOf(path) } : [],
  );
  return (
    <AnswerList
      fields={sent.fields}
      values={sent.request.values}
      remarks={sent.request.remarks}
      // Of two entries for one file, the later one is used.
      media={[
        ...(onServer.data ? viewableFiles(onServer.data) : []),
        ...onPhone,
      ]}
      header={
        <>
          <Overview sent={sent} isOnServer={onServer.data !== undefined} />
          <SubmissionActions id={sent.id} />
          {onServer.error && onPhone.length < sent.media.length && (
            <Banner
              tone="caution"
              icon="cloud-off-outline"
              message="Some files are not on this phone. They show when you have a connection."
            />
          )}
        </>
      }
    />
  );
}

function Overview({
  sent,
  isOnServer,
}: {
  sent: Kept;
  isOnServer: boolean;
}): ReactNode {
  const format = useFormat();
  return (
    <Panel>
      <StampRow stamps={stampsOf(sent)} />
      {sent.state === "returned" && (
        <Banner
          tone="stop"
          icon="comment-alert-outline"
          message={sent.reviewComment ?? undefined}
        />
      )}
      <Fact label="Submitted" value={format.moment(sent.submittedAt)} />
      <Fact label="Time spent" value={durationText(sent.request.duration_s)} />
      {sent.state === "failed" && (
        <Button
          kind="secondary"
          label="See why in the Outbox"
          onPress={() => router.navigate("/outbox")}
        />
      )}
      {isOnServer && (
        <Button
          kind="secondary"
          label="Full record"
          icon="history"
          onPress={() => router.navigate(`/submissions/${sent.id}`)}
        />
      )}
    </Panel>
  );
}
