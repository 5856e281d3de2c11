/** Every value inside some JSON, with the keys that lead to it. */
export function placesIn(json, keys = []) {
  const isBranch =
    typeof json === "object" && json !== null && !Buffer.isBuffer(json);
  const children = isBranch ? Object.entries(json) : [];
  return [
    { keys, value: json },
    ...children.flatMap(([key, child]) => placesIn(child, [...keys, key])),
  ];
}

/** A copy of `json` with `value` at that place. */
export function withValueAt(json, [key, ...deeper], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(json) ? [...json] : { ...json };
  copy[key] = withValueAt(copy[key], deeper, value);
  return copy;
}
