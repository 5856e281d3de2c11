import {
  template,
  templateRequest,
  versionSummary,
  type PublishedKey,
  type Template,
  type TemplateRequest,
} from "@fieldwork/core/api/templates";
import type { FieldDef } from "@fieldwork/core/form/field";
import { publishProblems } from "@fieldwork/core/form/publish-check";
import { same } from "@fieldwork/core/form/same";
import type { Session } from "../../../account/session";
import { withQuery } from "../../../api/api";
import { Refusal } from "../../../api/http";
import { messageOf } from "../../../message-of";
import { isAbandoned } from "./field-kinds";
import { keyMaker, lastingKeys, type KeyMaker } from "./keys";
import { mergeDrafts } from "./merge";
import { renameKeys } from "./references";
import { readEdit, removeEdit, writeEdit, type Edit } from "./stored-edits";

/** A long form on a slow link needs more than the usual time. */
const SAVE_TIMEOUT_MS = 60_000;

export const BLANK_TEMPLATE: TemplateRequest = {
  name: "",
  kind: "inspection",
  fields: [],
};

export type EditorState = Edit & {
  /** The draft has changes that only this phone holds. */
  unsaved: boolean;
  /** Publishing was refused, so the fields show their problems. */
  showsProblems: boolean;
  /** Set once another designer's changes were merged in, until that is acknowledged. */
  clashes?: string[];
  /** Why the last change could not be kept on the phone. */
  storeError?: string;
};

/** "merged" means that nothing was sent: the designer first looks over what came in. */
type Outcome = "done" | "merged";

export type Editor = {
  state: () => EditorState;
  subscribe: (listener: () => void) => () => void;
  change: (changes: Partial<TemplateRequest>) => void;
  changeFields: (edit: (fields: FieldDef[]) => FieldDef[]) => void;
  keyMaker: () => KeyMaker;
  /** Gives new fields their lasting keys, and drops those that were left untouched. */
  settleNewFields: () => void;
  /** What became of a provisional key that a closing screen or an Undo still holds. */
  keyNow: (key: string) => string;
  acknowledgeMerge: () => void;
  /** Whether the draft could be published. If not, its problems start to show. */
  check: () => boolean;
  save: () => Promise<Outcome>;
  publish: () => Promise<Outcome>;
  setArchived: (archived: boolean) => Promise<void>;
  discard: () => void;
};

function contentOf(saved: TemplateRequest | null): TemplateRequest {
  const { name, kind, fields } = saved ?? BLANK_TEMPLATE;
  return { name, kind, fields };
}

/** Opens the edit that this phone holds, or else the server's draft. */
export async function openEditor(
  session: Session,
  id: string,
): Promise<Editor> {
  const edit = await session.store.read((sql) => readEdit(sql, id));
  if (edit)
    return createEditor(session, {
      ...edit,
      unsaved: true,
      showsProblems: false,
    });

  const base = await session.api.get(`/templates/${id}`, template);
  return createEditor(session, {
    id,
    base,
    draft: contentOf(base),
    unsaved: false,
    showsProblems: false,
  });
}

function createEditor(
  { api, store, queries }: Session,
  opened: EditorState,
): Editor {
  const { id } = opened;
  const path = `/templates/${id}`;
  const listeners = new Set<() => void>();
  const settledKeys = new Map<string, string>();
  let state = opened;
  let isWriteWaiting = false;
  /** Drafts that the server may have taken, though no reply said so. */
  let unanswered: TemplateRequest[] = [];

  const published = (): PublishedKey[] => state.base?.published_keys ?? [];

  function show(changes: Partial<EditorState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  /** A write takes the newest state when its turn comes, so fast typing builds no queue. */
  async function write(): Promise<void> {
    if (isWriteWaiting) return;
    isWriteWaiting = true;
    try {
      await store.write(["template_edits"], (sql) => {
        isWriteWaiting = false;
        return state.unsaved ? writeEdit(sql, state) : removeEdit(sql, id);
      });
      if (state.storeError) show({ storeError: undefined });
    } catch (error) {
      isWriteWaiting = false;
      show({
        storeError: messageOf(error),
      });
    }
  }

  function keep(changes: Partial<EditorState>): void {
    show(changes);
    void write();
  }

  function change(changes: Partial<TemplateRequest>): void {
    keep({ draft: { ...state.draft, ...changes }, unsaved: true });
  }

  function buildOn(base: Template, draft: TemplateRequest): void {
    unanswered = [];
    keep({ base, draft, unsaved: !same(draft, contentOf(base)) });
    void queries.remoteChanged(["template"]);
  }

  /** Takes in the server's copy, and says whether someone else had changed the draft. */
  function catchUpWith(latest: Template): boolean {
    const sides = {
      base: contentOf(state.base),
      mine: state.draft,
      theirs: contentOf(latest),
    };
    const known = [sides.base, sides.mine, ...unanswered];
    const isNews = !known.some((draft) => same(draft, sides.theirs));
    const merged = isNews
      ? mergeDrafts(sides, latest.published_keys)
      : undefined;
    buildOn(latest, merged?.draft ?? state.draft);
    if (merged) show({ clashes: merged.clashes });
    return isNews;
  }

  /** A conflict may also come from a lost reply or an archiving. Those need nobody's review. */
  async function send(request: () => Promise<void>): Promise<Outcome> {
    try {
      await request();
    } catch (error) {
      if (!(error instanceof Refusal && error.code === "conflict")) throw error;
      if (catchUpWith(await api.get(path, template))) return "merged";
      await request();
    }
    return "done";
  }

  async function saveDraft(): Promise<void> {
    if (!state.unsaved) return;
    const draft = templateRequest.parse(state.draft);
    keep({ draft, clashes: undefined });
    const { base } = state;
    const request = base
      ? {
          method: "PUT" as const,
          path: `${path}/draft`,
          json: { ...draft, updated_at: base.updated_at },
        }
      : { method: "POST" as const, path: "/templates", json: { ...draft, id } };
    unanswered.push(draft);
    const saved = await api.request(
      { ...request, timeoutMs: SAVE_TIMEOUT_MS },
      template,
    );
    // What was typed while the request was under way stays, as unsaved.
    buildOn(saved, state.draft === draft ? contentOf(saved) : state.draft);
  }

  async function publishDraft(): Promise<void> {
    await saveDraft();
    if (!state.base?.draft) return;
    const { updated_at } = state.base;
    await api.post(
      withQuery(`${path}/publish`, { updated_at }),
      {},
      versionSummary,
    );
    catchUpWith(await api.get(path, template));
  }

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    change,
    changeFields: (edit) => change({ fields: edit(state.draft.fields) }),
    keyMaker() {
      const provisional = [...settledKeys.keys()].map((key) => ({ key }));
      return keyMaker(state.draft.fields, [...published(), ...provisional]);
    },
    settleNewFields() {
      const wanted = state.draft.fields.filter((field) => !isAbandoned(field));
      if (wanted.length < state.draft.fields.length) {
        const draft = { ...state.draft, fields: wanted };
        keep({
          draft,
          unsaved: !state.base || !same(draft, contentOf(state.base)),
        });
      }

      const newKeys = lastingKeys(state.draft.fields, published());
      newKeys.forEach((lasting, provisional) =>
        settledKeys.set(provisional, lasting),
      );
      if (newKeys.size > 0)
        change({ fields: renameKeys(state.draft.fields, newKeys) });
    },
    keyNow: (key) => settledKeys.get(key) ?? key,
    acknowledgeMerge: () => show({ clashes: undefined }),
    check() {
      const problems = publishProblems(state.draft.fields, published());
      show({ showsProblems: Object.keys(problems).length > 0 });
      return !state.showsProblems;
    },
    save: () => send(saveDraft),
    publish: () => send(publishDraft),
    async setArchived(archived) {
      catchUpWith(
        await api.post(
          `${path}/${archived ? "archive" : "restore"}`,
          {},
          template,
        ),
      );
    },
    discard: () =>
      keep({
        draft: contentOf(state.base),
        unsaved: false,
        showsProblems: false,
        clashes: undefined,
      }),
  };
}
