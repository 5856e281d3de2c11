import { randomUUID } from "node:crypto";
import { useEffect, useEffectEvent } from "react";

function offsetMinutesAt(moment, timeZone) {
  // Swedish writes a moment as "2027-03-28 14:05:00".
  const wall = new Date(`${moment.toLocaleString("sv", { timeZone })}Z`);
  return Math.round((wall - moment) / 60_000);
}

export function testSystem(locale) {
  const listeners = new Set();
  const backHandlers = new Set();
  let foreground = true;
  let wallAheadMs = 0;
  let passedMs = 0;

  const control = {
    /** Time really passes: both clocks move. */
    pass(ms) {
      passedMs += ms;
    },
    /** Only the wall clock moves. */
    setClock(instant) {
      wallAheadMs = new Date(instant).getTime() - Date.now() - passedMs;
    },
    setForeground(next) {
      foreground = next;
      listeners.forEach((listener) => listener(next));
    },
    pressBack: () => [...backHandlers].at(-1)?.(),
    /** What the user answers in each dialog, and the questions that were asked. */
    confirms: true,
    questions: [],
    /** What the user picks in the date picker. Undefined cancels it. */
    picks: undefined,
    /** What was handed to other apps, such as `{ copyText: "..." }`. */
    handedOver: [],
  };

  function DatePicker({ onPick, onCancel }) {
    const answer = useEffectEvent(() =>
      control.picks ? onPick(control.picks) : onCancel(),
    );
    useEffect(() => void answer(), []);
    return null;
  }

  const handOver =
    (name) =>
    async (what = true) =>
      void control.handedOver.push({ [name]: what });

  const parts = {
    locale: {
      tag: "en-GB",
      decimalMark: ".",
      timeZone: "Europe/Rome",
      ...locale,
    },
    newId: () => randomUUID(),
    clock: {
      now: () => new Date(Date.now() + passedMs + wallAheadMs),
      offsetMinutes: () =>
        offsetMinutesAt(parts.clock.now(), parts.locale.timeZone),
      monotonicMs: () => process.uptime() * 1000 + passedMs,
    },
    lifecycle: {
      isForeground: () => foreground,
      onChange(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    onBackPress(handler) {
      backHandlers.add(handler);
      return () => void backHandlers.delete(handler);
    },
    dialogs: {
      async confirm(question) {
        control.questions.push(question);
        return control.confirms;
      },
    },
    DatePicker,
    otherApps: {
      openSettings: handOver("openSettings"),
      openDirections: handOver("openDirections"),
      copyText: handOver("copyText"),
      shareFile: handOver("shareFile"),
    },
  };
  return { control, parts };
}
