import type { AnswerRow } from "../form/read-submission";

/** What an action keeps of its answer, since an owner may not read the submission itself. */
export type AnswerCopy = {
  path: string;
  question: string;
  answer: string;
  note: string | null;
  photo_ids: string[];
};

export function copyOf({ path, label, text, remark }: AnswerRow): AnswerCopy {
  return {
    path,
    question: label,
    answer: text,
    note: remark?.note ?? null,
    photo_ids: remark?.photos ?? [],
  };
}
