import { createElement } from "react";

export function testPlace(clock) {
  const watchers = new Set();

  const control = {
    permission: "granted",
    turnedOn: true,
    isWatched: () => watchers.size > 0,
    /** Hands a fix to whoever is watching. The default is a good, fresh one in Milan. */
    report(fix = {}) {
      const whole = {
        lat: 45.4642,
        lng: 9.19,
        accuracyMetres: 8,
        takenAt: clock.now(),
        mocked: false,
        ...fix,
      };
      watchers.forEach((watcher) => watcher(whole));
    },
  };

  /** Each pin has the test id "pin", and is a button named by its label. */
  function MapView({ pins, onPinPress, ...props }) {
    const markers = pins.map((pin) =>
      createElement(
        "Text",
        {
          key: pin.id,
          testID: "pin",
          role: "button",
          onPress: () => onPinPress?.(pin),
        },
        pin.label,
      ),
    );
    return createElement("View", { testID: "map", ...props }, markers);
  }

  const parts = {
    location: {
      hasPermission: async () => control.permission === "granted",
      requestPermission: async () => control.permission,
      async watch(watcher) {
        if (!control.turnedOn) return "turned_off";
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    },
    geocoder: { placeNear: async () => "near Milan, Italy" },
    MapView,
  };
  return { control, parts };
}
