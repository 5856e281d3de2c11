import type { Option } from "@fieldwork/core/form/field";
import { optionValueFromLabel } from "@fieldwork/core/form/keys";
import { oneOf, wordCount } from "./words";

type Meaning = Pick<Option, "score" | "finding">;

const MAX_OPTION_WORDS = 4;
/** The first entry of some drop-down lists, which is no answer. */
const PROMPT = /^[\W\d]*(please )?(select|choose)( one|ion required)?\W*$/i;
const WRITTEN_BOXES =
  /(?<=[\p{L}?.:)] {1,9})(Yes)[ _/☐□]+(No)(?:[ _/☐□]+(N\/A))?[ _☐□]*$/iu;
const BOX = /[☐☑☒□▢◻○◯❏]|\[ ?\]|\( \)/;

export const isNotApplicable = oneOf(
  "n/a,na,not applicable,not checked,not inspected,not observed,not seen,n/o,unknown,unsure,don't know",
  "no aplica,nao se aplica,non applicable,non applicabile,sans objet,s/o,entfallt,nicht zutreffend,n.v.t.,nvt,不适用",
);

/** What ticking a word means. */
const MEANINGS: [Meaning, (word: string) => boolean][] = [
  [
    { score: 1 },
    oneOf(
      "yes,y,pass,passed,p,ok,okay,good,very good,excellent,satisfactory,sat,s,safe,compliant,complies,c,conform",
      "agree,strongly agree,acceptable,adequate,serviceable,done,met,implemented,fully implemented,fully compliant,fully met,always,true,✓,✔,si,sim,oui,ja,ya,tak,да,是,合格,良",
      "cumple,conforme,bien,bueno,bom,bon,i.O.,io,in ordnung,gut",
    ),
  ],
  [
    { score: 0, finding: true },
    oneOf(
      "no,n,fail,failed,f,not ok,nok,ng,bad,poor,very poor,unsatisfactory,not satisfactory,unsat,u,unsafe,at risk,nc,n/c",
      "non compliant,noncompliant,not compliant,major,major nc,unacceptable,not acceptable,inadequate,unserviceable,never",
      "disagree,strongly disagree,defect,defective,deficient,faulty,damaged,missing,repair,replace,needs repair,not done,not met,not implemented,not working,absent,urgent,false,✗,✘",
      "nao,non,nein,nee,nie,tidak,нет,否,不合格,no cumple,no conforme,nao conforme,non conforme,mal,malo,ruim,mauvais",
      "n.i.O.,nio,nicht i.O.,nicht in ordnung,mangel",
    ),
  ],
  [
    { score: 0.5, finding: true },
    oneOf(
      "partial,partly,partially,partially compliant,partially met,partially implemented,minor,minor nc,marginal,sometimes,ofi",
      "attention,needs attention,requires attention,needs improvement,needs work,parcial,partiel,teilweise",
    ),
  ],
  [{ score: 0.5 }, oneOf("fair,average,neutral,regular,moyen")],
  // Whether high is good depends on what is rated.
  [{}, oneOf("low,medium,high")],
  [{}, isNotApplicable],
];

function meaningOf(label: string): Meaning | undefined {
  const word = label.replace(/\([^()]*\)/g, "");
  return MEANINGS.find(([, fits]) => fits(word))?.[0];
}

/** The number in a step of a rating scale, such as `3` or `1 - Poor`. */
function pointsOf(label: string): number | undefined {
  const [, before, after] =
    /^(\d\d?)(?:$|\s*[-–=:(\n]\s*\p{L})|^[\p{L} ]+\((\d\d?)\)$/u.exec(label) ??
    [];
  const points = before ?? after;
  return points === undefined ? undefined : Number(points);
}

export function isAnswerWord(text: string): boolean {
  return meaningOf(text) !== undefined;
}

/** What a cell holds when it is there to be ticked. */
export function isBlankOrMark(text: string): boolean {
  return (
    /^[^\p{L}\p{N}]*$|^x$/iu.test(text) ||
    isAnswerWord(text) ||
    labelsIn(text) !== undefined
  );
}

export function isOptionLabel(text: string): boolean {
  return (
    isAnswerWord(text) ||
    (pointsOf(text) !== undefined && wordCount(text) <= MAX_OPTION_WORDS)
  );
}

export function optionsFrom(labels: string[]): Option[] {
  const isScale =
    labels.filter((label) => pointsOf(label) !== undefined).length > 1;
  // In `Present | Absent`, the word that we do not know is the good one.
  const [first, second = ""] = labels;
  const firstMeaning = meaningOf(second)?.finding ? { score: 1 } : undefined;
  const taken = new Set<string>();
  return [...new Set(labels)]
    .filter((label) => !PROMPT.test(label))
    .map((label) => {
      const value = optionValueFromLabel(label.replace(/^n\/a$/i, "na"), taken);
      taken.add(value);
      const points = pointsOf(label);
      return {
        value,
        label,
        ...(isScale && points !== undefined
          ? { score: points }
          : (meaningOf(label) ?? (label === first && firstMeaning))),
      };
    });
}

/** The options that one cell spells out, as in `☐ Yes ☐ No` or `Result (Pass/Fail/N/A)`. */
export function labelsIn(text: string): string[] | undefined {
  const boxed = text.split(BOX).map((part) => part.trim());
  if (boxed.length > 2) {
    // Where each box stands before its word, what precedes the first box is no option.
    const labels = boxed.slice(boxed.at(-1) ? 1 : 0).filter(Boolean);
    return labels.length > 1 ? labels : undefined;
  }
  const list =
    /\(([^()]+)\)/.exec(text)?.[1] ?? text.split(/[?:]/).at(-1) ?? "";
  const labels = (list.match(/\s*\bn\/a\b|[^/,|\n]+/gi) ?? [])
    .flatMap((part) => part.split(" or "))
    .map((part) => part.trim())
    .filter(Boolean);
  return labels.length > 1 && labels.every(isAnswerWord)
    ? labels
    : scaleIn(text);
}

/** Whether a cell spells out options and says nothing before them. */
export function isOptionList(text: string): boolean {
  const [first] = labelsIn(text) ?? [];
  return (
    first !== undefined && !/\p{L}/u.test(text.slice(0, text.indexOf(first)))
  );
}

/** The steps of a heading such as `Rating (1-5)`. */
function scaleIn(text: string): string[] | undefined {
  const [, first, last] =
    /^(?:rating|score)\W*([01]) ?(?:-|–|to) ?([2-9]|10)\)?$/i.exec(text) ?? [];
  if (!first) return undefined;
  return Array.from({ length: Number(last) - Number(first) + 1 }, (_, step) =>
    String(Number(first) + step),
  );
}

/** Parts `Guards fitted? ☐ Yes ☐ No` into its wording and its boxes. */
export function splitAtBoxes(text: string): {
  wording: string;
  labels: string[] | undefined;
} {
  const written = WRITTEN_BOXES.exec(text);
  if (written)
    return {
      wording: text.slice(0, written.index).trim(),
      labels: written.slice(1).filter(Boolean),
    };
  const at = text.search(BOX);
  const labels = at > 0 ? labelsIn(text.slice(at)) : undefined;
  return { wording: labels ? text.slice(0, at).trim() : text, labels };
}
