import type { Progress } from "@fieldwork/core/form/fill/tally";
import type { ReactNode } from "react";
import type { IconName } from "../../../ui/icon";
import { Tag } from "../../../ui/tag";
import type { Tone } from "../../../ui/tokens";
import { answeredText, resultStamps } from "./wording";

type Props = {
  title: string;
  detail?: string;
  progress: Progress;
  onPress: () => void;
};

function bandOf({ problems, answered, total }: Progress): {
  icon: IconName;
  tone: Tone;
} {
  if (answered === 0 && total > 0)
    return { icon: "circle-outline", tone: "neutral" };
  if (problems > 0) return { icon: "pencil", tone: "caution" };
  return { icon: "check", tone: "go" };
}

/** A section or an entry, with how far along it is. */
export function ProgressTag({
  title,
  detail,
  progress,
  onPress,
}: Props): ReactNode {
  const stamps = resultStamps(progress);
  if (progress.problems > 0)
    stamps.unshift({ tone: "caution", label: `${progress.problems} to fix` });
  return (
    <Tag
      {...bandOf(progress)}
      title={title}
      details={[detail, answeredText(progress)]}
      stamps={stamps}
      onPress={onPress}
    />
  );
}
