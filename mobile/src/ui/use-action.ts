import { messagesByField } from "@fieldwork/core/api/errors";
import { useRef, useState } from "react";
import { ZodError } from "zod";
import { Refusal } from "../api/http";
import type { Question } from "../device/system";
import { useDevice } from "../runtime-context";

export type Action<Input extends unknown[]> = {
  /** Does nothing while an earlier run is under way. */
  run: (...input: Input) => void;
  busy: boolean;
  /** Why the last run failed, unless the cause lies in `fieldErrors`. */
  error: string | undefined;
  fieldErrors: Record<string, string>;
};

function fieldErrorsOf(
  failure: Error | undefined,
): Record<string, string> | undefined {
  if (failure instanceof ZodError) return messagesByField(failure);
  return failure instanceof Refusal ? failure.fields : undefined;
}

/**
 * Runs what a button does. Parse the input with the route's own schema inside
 * `work`: its faults and the server's then both land on their fields.
 */
export function useAction<Input extends unknown[] = []>(
  work: (...input: Input) => Promise<unknown>,
): Action<Input> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Error>();

  async function run(...input: Input): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await work(...input);
    } catch (error) {
      setFailure(error instanceof Error ? error : new Error(String(error)));
    }
    running.current = false;
    setBusy(false);
  }

  const fieldErrors = fieldErrorsOf(failure);
  return {
    run: (...input) => void run(...input),
    busy,
    error: fieldErrors ? undefined : failure?.message,
    fieldErrors: fieldErrors ?? {},
  };
}

/** The same, for work that is done only after a yes to `question`. */
export function useConfirmedAction<Input extends unknown[] = []>(
  question: Question,
  work: (...input: Input) => Promise<unknown>,
): Action<Input> {
  const { dialogs } = useDevice();
  return useAction(async (...input: Input) => {
    if (await dialogs.confirm(question)) await work(...input);
  });
}
