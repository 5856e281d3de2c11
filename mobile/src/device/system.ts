import type { ComponentType } from "react";

export type Unsubscribe = () => void;

export type Permission = "granted" | "denied";

export type Clock = {
  /** The wall clock, which the user or the network may set to anything. */
  now: () => Date;
  /** How far local time is ahead of UTC just now. */
  offsetMinutes: () => number;
  /** Never jumps. Only differences between readings mean anything. */
  monotonicMs: () => number;
};

export type Lifecycle = {
  isForeground: () => boolean;
  onChange: (listener: (foreground: boolean) => void) => Unsubscribe;
};

/** Takes over Android's back button until it is unsubscribed. */
export type OnBackPress = (handler: () => void) => Unsubscribe;

export type Locale = {
  /** Such as "it-IT". */
  tag: string;
  decimalMark: string;
  /** Such as "Europe/Rome". */
  timeZone: string;
};

export type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  /** The default is "Cancel". */
  declineLabel?: string;
  destructive?: boolean;
};

export type Dialogs = { confirm: (question: Question) => Promise<boolean> };

export type DatePickerProps = {
  /** A date is written "2027-03-28", and a time "14:05". */
  mode: "date" | "time";
  value: string | undefined;
  onPick: (value: string) => void;
  onCancel: () => void;
};

/** Open for as long as it is rendered. */
export type DatePicker = ComponentType<DatePickerProps>;

export type OtherApps = {
  /** This app's page in the system's settings. */
  openSettings: () => Promise<void>;
  openDirections: (to: {
    lat: number;
    lng: number;
    label: string;
  }) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  /** Downloads the file into the cache and opens the share sheet on it. */
  shareFile: (file: {
    url: string;
    name: string;
    mime: string;
  }) => Promise<void>;
};
