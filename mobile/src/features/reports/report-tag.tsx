import type { Report } from "@fieldwork/core/api/reports";
import { bytesText, counted, dotted } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import { ProgressBar } from "../../ui/progress-bar";
import { Tag } from "../../ui/tag";
import { useFormat } from "../../ui/use-format";
import { FORMAT_LOOKS, STATE_STAMPS } from "./report-look";

export function ReportTag({
  report,
  onPress,
}: {
  report: Report;
  onPress?: () => void;
}): ReactNode {
  const format = useFormat();
  const { label, icon } = FORMAT_LOOKS[report.format];
  const stamp = STATE_STAMPS[report.state];
  const size = report.bytes === null ? null : bytesText(report.bytes);
  return (
    <Tag
      title={report.title}
      details={[
        report.filter_text,
        dotted(label, counted(report.submission_count, "submission"), size),
        `${report.state === "ready" ? "Made" : "Asked for"} ${format.moment(report.created_at)}`,
      ]}
      stamps={[stamp]}
      icon={icon}
      tone={stamp.tone}
      onPress={onPress}
    >
      {report.state === "pending" && (
        <ProgressBar label="Making the report" fraction={report.progress} />
      )}
    </Tag>
  );
}
