import type { Progress } from "@fieldwork/core/form/fill/tally";
import type { ReactNode } from "react";
import { Tag, type Band } from "../../../ui/tag";
import { answeredText, resultStamps } from "./wording";

type Props = {
  title: string;
  details: (string | undefined)[];
  progress: Progress;
  onPress: () => void;
};

function bandOf({ problems, answered }: Progress): Band {
  if (answered === 0) return { icon: "circle-outline", tone: "neutral" };
  if (problems > 0) return { icon: "pencil", tone: "caution" };
  return { icon: "check", tone: "go" };
}

/** A section or an entry, with how far along it is. */
export function ProgressTag({
  title,
  details,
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
      details={
        progress.total > 0 ? [...details, answeredText(progress)] : details
      }
      stamps={stamps}
      onPress={onPress}
    />
  );
}
