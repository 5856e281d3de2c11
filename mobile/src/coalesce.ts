type Coalescer<Name> = {
  add: (names: readonly Name[]) => void;
  stop: () => void;
};

/** Passes a name on at once, and then at most once each `quietMs` while it keeps coming. */
export function coalesce<Name>(
  quietMs: number,
  passOn: (names: Name[]) => void,
): Coalescer<Name> {
  const quiet = new Map<Name, ReturnType<typeof setTimeout>>();
  const heldBack = new Set<Name>();
  let isStopped = false;

  function endQuiet(names: Name[]): void {
    names.forEach((name) => quiet.delete(name));
    add(names.filter((name) => heldBack.delete(name)));
  }

  function add(names: readonly Name[]): void {
    for (const name of names) if (quiet.has(name)) heldBack.add(name);
    const due = names.filter((name) => !quiet.has(name));
    if (due.length === 0 || isStopped) return;

    const timer = setTimeout(() => endQuiet(due), quietMs);
    due.forEach((name) => quiet.set(name, timer));
    passOn(due);
  }

  function stop(): void {
    isStopped = true;
    quiet.forEach((timer) => clearTimeout(timer));
  }

  return { add, stop };
}
