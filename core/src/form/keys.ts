const MAX_MADE_CHARACTERS = 40;

/** Why a key cannot be used, or undefined if it can. */
export function keyProblem(key: string): string | undefined {
  // Paths are written with square brackets, and references with curly ones.
  if (/[[\]{}]/.test(key)) return "A key cannot have [, ], { or } in it.";
  if (key === "" || key !== key.trim())
    return "A key cannot be blank, or start or end with a space.";
  // Every JavaScript object seems to hold an answer under such a key.
  if (key in Object.prototype)
    return `“${key}” is reserved, and cannot be a key.`;
  return undefined;
}

function slug(label: string): string {
  const words = label
    .normalize("NFKD")
    // Only Latin letters lose their accents: in other scripts a mark makes another letter.
    .replace(/([a-z])[\u0300-\u036f]+/gi, "$1")
    .normalize("NFC")
    .toLowerCase()
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  const characters = [...(words ?? []).join("_")];
  return characters.slice(0, MAX_MADE_CHARACTERS).join("").replace(/_$/, "");
}

function unused(base: string, isTaken: (name: string) => boolean): string {
  let name = base;
  for (let number = 2; isTaken(name); number += 1) name = `${base}_${number}`;
  return name;
}

/** A readable key for a label in any script. `taken` should hold earlier versions' keys too. */
export function keyFromLabel(
  label: string,
  taken: ReadonlySet<string>,
): string {
  return unused(
    slug(label) || "field",
    (key) => taken.has(key) || keyProblem(key) !== undefined,
  );
}

/** An option's value for its label, unlike the `taken` values of the same field. */
export function optionValueFromLabel(
  label: string,
  taken: ReadonlySet<string>,
): string {
  return unused(slug(label) || "option", (value) => taken.has(value));
}
