import type { Analytics } from "@fieldwork/core/api/analytics";
import { shortScoreText } from "@fieldwork/core/form/scoring";
import { shareText } from "./charts/chart";
import type { ChartFormat } from "./charts/chart-format";

export type Headline = { label: string; value: string; warning?: string };

/** The figures that apply to this form. A plain survey has only the first. */
export function headlinesOf(
  { total, score, fields, tasks, open_actions }: Analytics,
  format: ChartFormat,
): Headline[] {
  const findings = sum(fields.map((field) => field.findings));
  const tasksDue = tasks.on_time + tasks.late + tasks.overdue;
  const open = sum(open_actions.map((group) => group.count));
  const overdue = sum(open_actions.map((group) => group.overdue));

  const headlines: Headline[] = [];
  if (total > 0)
    headlines.push({ label: "Submissions", value: format.number(total) });
  if (score) headlines.push({ label: "Score", value: shortScoreText(score) });
  if (score || findings > 0)
    headlines.push({ label: "Findings", value: format.number(findings) });
  if (tasksDue > 0) {
    headlines.push({
      label: "Tasks on time",
      value: shareText(tasks.on_time, tasksDue),
      warning: overdueText(tasks.overdue),
    });
  }
  if (open > 0) {
    headlines.push({
      label: "Open actions",
      value: format.number(open),
      warning: overdueText(overdue),
    });
  }
  return headlines;
}

function overdueText(count: number): string | undefined {
  return count > 0 ? `${count} overdue` : undefined;
}

function sum(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}
