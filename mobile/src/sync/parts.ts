import type { Member } from "@fieldwork/core/api/accounts";
import type { createStore } from "jotai/vanilla";
import type { Api } from "../api/api";
import type { Local } from "../store/store";

export type Atoms = ReturnType<typeof createStore>;

/** `member` is a function because roles change while sync runs. */
export type SyncParts = Local & { api: Api; member: () => Member };
