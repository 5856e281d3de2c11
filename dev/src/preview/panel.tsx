import { useState, type ReactNode } from "react";
import { readConditions, setCondition, type Conditions } from "./conditions";

type Switches = {
  [Name in keyof Conditions]: {
    title: string;
    labels: Record<Conditions[Name], string>;
  };
};

const PERMISSION = { granted: "Allowed", denied: "Denied" };

const SWITCHES: Switches = {
  network: {
    title: "Network",
    labels: { wifi: "Wi-Fi", cellular: "Cellular", offline: "Offline" },
  },
  gps: {
    title: "GPS",
    labels: { good: "Good", poor: "Poor", no_fix: "No fix", turned_off: "Off" },
  },
  camera: { title: "Camera", labels: PERMISSION },
  microphone: { title: "Microphone", labels: PERMISSION },
  location: { title: "Location", labels: PERMISSION },
  notifications: { title: "Notifications", labels: PERMISSION },
  gallery: { title: "Gallery", labels: { drawn: "Drawn", files: "My files" } },
  app: {
    title: "App",
    labels: { foreground: "In front", background: "Background" },
  },
  map: { title: "Map", labels: { drawn: "Drawn", none: "No map" } },
};

export function Panel(): ReactNode {
  const [current, setCurrent] =
    useState<Record<string, string>>(readConditions);

  function choose(name: string, value: string): void {
    setCondition(name, value);
    setCurrent(readConditions());
  }

  return Object.entries(SWITCHES).map(([name, { title, labels }]) => (
    <div key={name} className="switch" role="radiogroup" aria-label={title}>
      <span>{title}</span>
      {Object.entries(labels).map(([value, label]) => (
        <label key={value}>
          <input
            type="radio"
            name={name}
            value={value}
            checked={current[name] === value}
            onChange={() => choose(name, value)}
          />
          {label}
        </label>
      ))}
    </div>
  ));
}
