import {
  ACTION_TERMS,
  type ActionChange,
  type ActionTerms,
} from "../api/actions";

/** Those of the terms in `after` that differ from `before`. */
export function changedTerms(
  before: ActionTerms,
  after: ActionChange,
): ActionChange {
  const changed = ACTION_TERMS.filter(
    (term) => after[term] !== undefined && after[term] !== before[term],
  );
  return Object.fromEntries(changed.map((term) => [term, after[term]]));
}
