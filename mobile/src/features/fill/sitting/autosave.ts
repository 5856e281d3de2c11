import { takeTurns } from "../../../in-turn";
import { messageOf } from "../../../message-of";

/** From the first unsaved change, so that steady typing cannot put a save off. */
const SAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 3_000;

type Autosave = {
  changed: () => void;
  /** Saves any change now, and says whether all is saved. It never throws. */
  flush: () => Promise<boolean>;
  /** Saves once more, and does not retry. */
  stop: () => Promise<void>;
};

/** `report` hears why a save failed, and undefined after one that worked. */
export function createAutosave(
  save: () => Promise<void>,
  report: (failure: string | undefined) => void,
): Autosave {
  const inTurn = takeTurns();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsaved = false;

  function saveAfter(delayMs: number): void {
    unsaved = true;
    timer ??= setTimeout(() => void inTurn(saveNow), delayMs);
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function saveNow(): Promise<boolean> {
    cancelTimer();
    if (!unsaved) return true;

    unsaved = false;
    try {
      await save();
      report(undefined);
      return true;
    } catch (error) {
      report(messageOf(error));
      saveAfter(RETRY_DELAY_MS);
      return false;
    }
  }

  return {
    changed: () => saveAfter(SAVE_DELAY_MS),
    flush: () => inTurn(saveNow),
    async stop() {
      if (!(await inTurn(saveNow))) cancelTimer();
    },
  };
}
