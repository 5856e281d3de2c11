// A checklist with one row for each extinguisher, kit or vehicle, and the
// checks across the top.

import { MAX_LABEL_CHARACTERS } from "@fieldwork/core/limits";
import { shortened } from "../shortened";
import { textAt } from "../workbook/sheet";
import { checkField } from "./check";
import type { Draft, Unkeyed } from "./draft";
import { repeatsHeader } from "./header";
import { typeOf } from "./margins";
import { isBlankOrMark, labelsIn } from "./options";
import { holdsWording, type Column, type Table } from "./table";
import { asksForDetail, identifies, isPeriod } from "./vocabulary";
import { isAsked, mentions, shareOf, wordCount } from "./words";

const MAX_IDENTITY_WORDS = 3;

/** Makes a check of a heading that would otherwise be a detail, as in “Tag attached”. */
const statesCondition = mentions(
  "ok,intact,present,attached,legible,visible,clear,current,valid,correct,secure,checked,stocked,signed,in date,in place",
);

const isMeasured = mentions(
  "qty,quantity,weight,reading,temperature,psi,bar,kg,odometer,mileage",
);

/** Heads the wording of checks, which a grid has across its top instead. */
const namesChecks = mentions(
  "question,check,checklist,checkpoint,task,requirement,criteria",
);

const namesEquipment = mentions(
  "extinguisher,kit,ladder,harness,sling,vehicle,machine,equipment",
);

function isCheck(column: Column): boolean {
  const { heading, role, texts } = column;
  if (heading === "" || role === "tick" || role === "period") return false;
  // “Checked by” and “Date checked” ask who and when.
  if (/ by$|^date (last )?checked$/i.test(heading)) return false;
  if (texts.length > 1 && shareOf(texts, isBlankOrMark) < 0.5) return false;
  if (
    isAsked(heading) ||
    statesCondition(heading) ||
    labelsIn(heading) ||
    /^no \p{L}{3}/iu.test(heading)
  )
    return true;
  const isDetail =
    identifies(heading) || (wordCount(heading) === 1 && asksForDetail(heading));
  return role === undefined && !isDetail && detailType(column) === "text";
}

/** The checks that each stand over tick columns of their own. */
function tickGroups({ columns }: Table): Map<string, Column[]> {
  const groups = new Map<string, Column[]>();
  for (const column of columns) {
    const { role, parent } = column;
    if (role === "tick" && parent && !isPeriod(parent))
      groups.set(parent, [...(groups.get(parent) ?? []), column]);
  }
  return groups;
}

export function isGrid(table: Table): boolean {
  const [first, ...rest] = table.columns;
  const groups = tickGroups(table).size;
  if (
    !first ||
    (groups < 2 &&
      rest.some(({ role }) => role === "tick" || role === "period"))
  )
    return false;

  const checks = groups + rest.filter(isCheck).length;
  const worded = table.columns.filter(holdsWording);
  if (
    worded.some(
      ({ heading, role }) => role !== "remark" && namesChecks(heading),
    )
  )
    return false;
  const hasIdentity = table.columns.some(
    (column) =>
      (identifies(column.heading) || namesEquipment(column.heading)) &&
      wordCount(column.heading) <= MAX_IDENTITY_WORDS &&
      column.role === undefined &&
      !isCheck(column),
  );
  const namesItems = worded.some(
    ({ role, texts }) =>
      role === "item" || role === "description" || texts.some(isAsked),
  );
  if (namesItems) return hasIdentity && checks >= 3;
  const statedChecks = rest.filter(
    ({ heading }) => isAsked(heading) || statesCondition(heading),
  ).length;
  return (
    checks >= 2 &&
    (hasIdentity || worded.length === 0 || statedChecks + groups >= 2)
  );
}

function detailType({ heading, texts }: Column): Unkeyed["type"] {
  if (shareOf(texts, (text) => /^\d{4}-\d\d-\d\d$/.test(text)) > 0.5)
    return "date";
  return isMeasured(heading) ? "number" : typeOf(heading);
}

function columnFields(table: Table, columns: Column[]): Unkeyed[] {
  const groups = tickGroups(table);
  const firstRow = (table.header.at(-1)?.number ?? 0) + 1;
  return columns.flatMap((column) => {
    const { heading, parent = "", number } = column;
    if (column.role === "tick") {
      const ticks = groups.get(parent) ?? [];
      return ticks[0] === column
        ? checkField(
            parent,
            ticks.map((tick) => tick.heading),
          )
        : [];
    }
    const labels =
      table.formatting.dropDown(firstRow, number) ?? labelsIn(heading);
    const isChoice =
      labels !== undefined || (column !== table.columns[0] && isCheck(column));
    return isChoice
      ? checkField(heading, labels)
      : { label: heading, type: detailType(column) };
  });
}

/** The leading columns in which the sheet already lists what is to be inspected. */
function listedColumns({ columns, body: rows }: Table): Column[] {
  const firstCheck = columns.findIndex(
    (column, place) => place > 0 && (isCheck(column) || column.role === "tick"),
  );
  const isFilled = ({ number }: Column): boolean =>
    rows.some((row) => textAt(row, number) !== "");
  const listed = columns
    .slice(0, firstCheck)
    .filter((column) => isFilled(column) && detailType(column) !== "date");
  const isOnlyNumbering = rows.every((row) =>
    listed.every(({ number }) => /^\d{0,2}\.?$/.test(textAt(row, number))),
  );
  return isOnlyNumbering ? [] : listed;
}

export function takeGrid(
  table: Table,
  title: string | undefined,
  draft: Draft,
): void {
  const listed = listedColumns(table);
  const names = new Set<string>();
  for (const row of table.body) {
    const name = listed
      .map(({ number }) => textAt(row, number))
      .filter(Boolean)
      .join(" · ");
    if (repeatsHeader(row, table.header)) {
      draft.skip(row, "Column headings.");
    } else if (name === "") {
      draft.skip(
        row,
        "It is a line to fill in. Entries are added on the phone.",
      );
    } else {
      names.add(shortened(name, MAX_LABEL_CHARACTERS));
      draft.take(
        row,
        [],
        "It became an option of the first question in each entry.",
      );
    }
  }

  const fields: Unkeyed[] = [
    { label: title ?? "Items inspected", type: "section", repeat: { min: 1 } },
  ];
  if (names.size > 0) {
    fields.push({
      label:
        listed
          .map(({ heading }) => heading)
          .filter(Boolean)
          .join(" · ") || "Item",
      type: "choice",
      options: [...names].map((label, place) => ({
        value: String(place + 1),
        label,
      })),
      // Each new entry starts on the next one of the list.
      default: { formula: "position(..)" },
    });
  }
  fields.push(
    ...columnFields(
      table,
      table.columns.filter(
        (column) => column.heading !== "" && !listed.includes(column),
      ),
    ),
  );

  const [upper, lower] = table.header;
  if (upper)
    draft.take(
      upper,
      fields,
      "Its headings became the questions of a repeating section.",
    );
  if (lower) draft.take(lower, []);
}
