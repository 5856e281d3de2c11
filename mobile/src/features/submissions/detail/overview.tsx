import type { Submission } from "@fieldwork/core/api/submissions";
import { scoreText, type Score } from "@fieldwork/core/form/scoring";
import { durationText } from "@fieldwork/core/wording";
import { FLAG_TEXTS } from "@fieldwork/core/workflow/submission";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "../../../ui/banner";
import { LinkRow } from "../../../ui/link-row";
import { FactGrid, Panel } from "../../../ui/panel";
import { ProgressBar } from "../../../ui/progress-bar";
import { StampRow } from "../../../ui/stamp";
import { Text } from "../../../ui/text";
import { themedStyles } from "../../../ui/theme";
import { border, space } from "../../../ui/tokens";
import { useFormat } from "../../../ui/use-format";
import { SharePdfButton } from "../../reports/share-pdf-button";
import { resultStamps } from "../submission-look";
import { latestEventText } from "./audit-rows";
import { receivedText } from "./received-files";

type Props = { submission: Submission; onOpenAudit: () => void };

/** What a reviewer should know before reading the answers. */
export function Overview({ submission, onOpenAudit }: Props): ReactNode {
  const styles = useStyles();
  const { review_comment, score, flags, task_id } = submission;
  return (
    <>
      {review_comment ? (
        <Banner
          tone="stop"
          icon="undo-variant"
          message="Waiting for a correction"
        >
          <Text selectable>{review_comment}</Text>
        </Banner>
      ) : null}
      <Banner
        tone="caution"
        icon="cloud-clock-outline"
        message={receivedText(submission)}
      />
      {flags.map((flag) => (
        <Banner
          key={flag}
          tone="caution"
          icon="flag"
          message={FLAG_TEXTS[flag]}
        />
      ))}
      <Panel>
        <StampRow stamps={resultStamps(submission)} />
        {score && <ScoreBar score={score} />}
        <Facts submission={submission} />
        <View style={styles.links}>
          <LinkRow
            icon="history"
            label="Audit trail"
            detail={latestEventText(submission.audit)}
            onPress={onOpenAudit}
          />
          {task_id && (
            <LinkRow
              icon="clipboard-account-outline"
              label="Open the task"
              onPress={() => router.navigate(`/tasks/${task_id}`)}
            />
          )}
        </View>
      </Panel>
      <SharePdfButton submission={submission} />
    </>
  );
}

function ScoreBar({ score }: { score: Score }): ReactNode {
  const fraction = score.possible > 0 ? score.earned / score.possible : 0;
  return (
    <View style={useStyles().score}>
      <Text variant="title">{`Score ${scoreText(score)}`}</Text>
      <ProgressBar label="Score" fraction={Math.max(0, fraction)} />
    </View>
  );
}

function Facts({ submission }: { submission: Submission }): ReactNode {
  const format = useFormat();
  const facts = {
    "Sent by": submission.author_name,
    Site: submission.site_name,
    Started: format.moment(submission.started_at),
    Submitted: format.moment(submission.submitted_at),
    "Time spent": durationText(submission.duration_s),
    Received: format.moment(submission.received_at),
  };
  return <FactGrid facts={facts} />;
}

const useStyles = themedStyles((colors) => ({
  score: { gap: space.s },
  links: {
    marginBottom: -space.s,
    paddingTop: space.s,
    borderTopColor: colors.line,
    borderTopWidth: border.thin,
  },
}));
