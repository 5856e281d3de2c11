import { loseLogic } from "../account";
import { ancestorsOf, type Item } from "./item";
import { flagOf } from "./table";

/**
 * In ODK Collect nobody can get past a required note, so authors give one a
 * condition to stop answers that contradict each other. Each becomes a
 * calculated field whose constraint never holds.
 */
export function keepStops(items: Item[]): void {
  const notes = items.filter(
    ({ type, fields, cells }) =>
      type.name === "note" &&
      fields[0]?.type === "note" &&
      flagOf(cells.get("required")),
  );
  const isConditional = (note: Item): boolean =>
    [note, ...ancestorsOf(note)].some(({ cells }) => cells.has("relevant"));
  // One that always shows means that the form was made for a tool that ignores them.
  if (!notes.every(isConditional)) return;

  for (const note of notes) {
    const { logic, cells, account } = note;
    const isSure =
      logic.has("show_if") &&
      !ancestorsOf(note).some(({ conditionLost }) => conditionLost);
    if (!isSure) {
      loseLogic(
        account,
        "As a required note it stopped the form. Now it only warns.",
      );
      continue;
    }
    note.fields = note.fields.map((field) => ({
      ...field,
      type: "calculated",
    }));
    logic.set("formula", "'Stop'").set("constraint", "false()");
    cells.set(
      "constraint_message",
      cells.get("required_message") ??
        "The form cannot be submitted while this shows.",
    );
  }
}
