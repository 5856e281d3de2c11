import { randomUUID } from "expo-crypto";
import { fetch } from "expo/fetch";
import type { Device } from "../device";
import { gazetteer } from "../gazetteer/gazetteer";
import { expoCamera } from "./camera";
import { expoDatabase } from "./database";
import { ExpoDatePicker } from "./date-picker";
import { expoDocuments } from "./documents";
import { expoFiles } from "./files";
import { expoGallery } from "./gallery";
import { expoLocation } from "./location";
import { ExpoMapView } from "./map-view";
import { expoNetwork } from "./network";
import { expoOtherApps } from "./other-apps";
import { expoPhotos } from "./photos";
import { expoPlayer } from "./player";
import { expoRecorder } from "./recorder";
import { expoReminders } from "./reminders";
import { expoSecrets } from "./secrets";
import { expoShortcuts } from "./shortcuts";
import {
  onBackPress,
  systemClock,
  systemDialogs,
  systemLifecycle,
  systemLocale,
} from "./system";

export function createPhone(serverUrl: string): Device {
  return {
    serverUrl,
    fetch,
    network: expoNetwork,

    database: expoDatabase,
    files: expoFiles,
    documents: expoDocuments,
    secrets: expoSecrets,

    clock: systemClock,
    lifecycle: systemLifecycle,
    locale: systemLocale(),
    newId: randomUUID,

    camera: expoCamera,
    gallery: expoGallery,
    photos: expoPhotos,
    recorder: expoRecorder,
    player: expoPlayer,

    location: expoLocation,
    geocoder: gazetteer,
    MapView: ExpoMapView,

    onBackPress,
    dialogs: systemDialogs,
    DatePicker: ExpoDatePicker,
    otherApps: expoOtherApps,

    shortcuts: expoShortcuts,
    reminders: expoReminders,
  };
}
