import { compileForm } from "@fieldwork/core/form/compile";
import { openFillSession } from "@fieldwork/core/form/fill/session";
import type { FormContext } from "@fieldwork/core/formula/context";
import { atom, type Atom } from "jotai/vanilla";
import type { Session } from "../../../account/session";
import type { Unsubscribe } from "../../../device/system";
import type { Runtime } from "../../../runtime";
import {
  discardDraft,
  getDraft,
  removeDraftMedia,
  saveDraft,
  type Draft,
} from "../../../store/drafts";
import { formContextOf, submitDraft } from "../../../store/submit";
import type { WhileAway } from "../../media/permissions";
import type { Filling } from "../filling";
import { createLocators } from "../position/locator";
import { createAutosave } from "./autosave";
import type { OpenForm } from "./opening";
import { createStopwatch } from "./stopwatch";

/** A draft from when it is opened to when it is closed: timed, saved as it changes, and submitted. */
export type Sitting = {
  filling: Filling;
  saveFailure: Atom<string | undefined>;
  siteId: Atom<string | null>;
  setSite: (siteId: string | null) => void;
  /**
   * Call it when the form comes on screen, and its result when the form leaves.
   * A link can open the same draft on a second screen meanwhile. This sitting
   * is then overtaken, and the draft has to be opened anew.
   */
  enter: (onOvertaken: () => void) => Unsubscribe;
  /** Saves now, even if nothing was answered, and says whether that worked. */
  save: () => Promise<boolean>;
  submit: () => Promise<void>;
  discard: () => Promise<void>;
};

export function openSitting(
  account: Session,
  atoms: Runtime["atoms"],
  { draft, version, isNew }: OpenForm,
): Sitting {
  const { device, credentials } = account;
  const stopwatch = createStopwatch(device, draft.durationMs);
  const contextNow = (): FormContext =>
    formContextOf(device, { ...draft, durationMs: stopwatch.elapsedMs() });
  const session = openFillSession(
    compileForm(version.fields),
    contextNow(),
    isNew ? undefined : draft.content,
    contextNow,
  );
  const saveFailure = atom<string | undefined>();
  const autosave = createAutosave(
    () => saveDraft(account, currentDraft()),
    (failure) => atoms.set(saveFailure, failure),
  );
  const siteId = atom(draft.siteId);
  const visitsUnderWay = new Set<Promise<unknown>>();
  // Work that came back opens at its start, where the reason is.
  let step = draft.reviewComment || draft.refusal ? undefined : draft.step;
  let touched = !isNew;

  function currentDraft(): Draft {
    return {
      ...draft,
      siteId: atoms.get(siteId),
      durationMs: stopwatch.elapsedMs(),
      step,
      content: session.draft(),
    };
  }

  function touch(): void {
    touched = true;
    autosave.changed();
  }

  /** Time adds up even while no answer changes. */
  function noteTime(): void {
    if (touched) autosave.changed();
  }

  function saveAtOnce(): void {
    noteTime();
    void autosave.flush();
  }

  const whileAway: WhileAway = (visit) => {
    noteTime();
    const visiting = autosave.flush().then(() => stopwatch.through(visit));
    visitsUnderWay.add(visiting);
    return visiting.finally(() => visitsUnderWay.delete(visiting));
  };
  const locators = createLocators({ device, atoms, session, whileAway });
  session.subscribeToEdits(touch);

  async function checkIfOvertaken(onOvertaken: () => void): Promise<void> {
    if (!touched || atoms.get(saveFailure)) return;
    const ownMs = stopwatch.elapsedMs();
    const saved = await account.store.read((sql) => getDraft(sql, draft.id));
    // Any other sitting would have added its time.
    if (saved && saved.durationMs <= ownMs) return;
    touched = false;
    onOvertaken();
  }

  function enter(onOvertaken: () => void): Unsubscribe {
    void checkIfOvertaken(onOvertaken);
    const stopTiming = stopwatch.run();
    const stopListening = device.lifecycle.onChange(saveAtOnce);
    // The server can end a sign-in at any moment, and the store may close before the form does.
    credentials.ended.addEventListener("abort", saveAtOnce);
    return () => {
      stopListening();
      credentials.ended.removeEventListener("abort", saveAtOnce);
      stopTiming();
      locators.cancelAll();
      noteTime();
      void autosave.stop();
    };
  }

  return {
    filling: {
      session,
      locators,
      whileAway,
      bookmark: {
        step,
        move(next) {
          step = next;
          noteTime();
        },
      },
      mediaOwnerId: draft.submissionId,
      // If this fails, the file goes when the draft is submitted or discarded.
      dropFile: (id) =>
        void Promise.allSettled([
          removeDraftMedia(account, currentDraft(), id),
        ]),
    },
    saveFailure,
    siteId,
    setSite(id) {
      atoms.set(siteId, id);
      touch();
    },
    enter,
    save() {
      touch();
      return autosave.flush();
    },
    async submit() {
      // Ten photos from the gallery take seconds to come in, and one may be refused.
      await Promise.all(visitsUnderWay);
      const checked = await submitDraft(
        account,
        currentDraft(),
        session.finish,
      );
      if (!checked.ok)
        throw new Error(`Not submitted. ${Object.values(checked.errors)[0]}`);
    },
    discard: () => discardDraft(account, draft),
  };
}
