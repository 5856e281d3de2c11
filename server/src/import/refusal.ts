import type { ImportChoice } from "@fieldwork/core/api/import";

export type Refusal = {
  code: "not_a_form" | "ambiguous_import" | "too_large";
  message: string;
  choices?: ImportChoice[];
};

/** Stops an import. The message names the cause, and is shown as it stands. */
export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(
    code: Refusal["code"],
    message: string,
    choices?: ImportChoice[],
  ) {
    super(message);
    this.refusal = { code, message, choices };
  }
}
