import type { Device } from "@fieldwork/mobile/src/device/device";
import { expoDatabase } from "@fieldwork/mobile/src/device/expo/database";
import { readConditions } from "../preview/conditions";
import { camera } from "./camera";
import { DatePicker, dialogs } from "./dialogs";
import { documents } from "./documents";
import { openFiles } from "./files";
import { gallery } from "./gallery";
import { geocoder } from "./geocoder";
import { reminders, shortcuts } from "./launchers";
import { location } from "./location";
import { DrawnMap } from "./map/drawn-map";
import { fetchOverNetwork, network } from "./network";
import { otherApps } from "./other-apps";
import { photos } from "./photos";
import { player } from "./player";
import { recorder } from "./recorder";
import {
  browserLocale,
  clock,
  lifecycle,
  onBackPress,
  secrets,
} from "./system";

export async function createPreviewDevice(serverUrl: string): Promise<Device> {
  return {
    serverUrl,
    fetch: fetchOverNetwork,
    network,

    database: expoDatabase,
    files: await openFiles(),
    documents,
    secrets,

    clock,
    lifecycle,
    locale: browserLocale(),
    newId: () => crypto.randomUUID(),

    camera,
    gallery,
    photos,
    recorder,
    player,

    location,
    geocoder,
    MapView: readConditions().map === "drawn" ? DrawnMap : null,

    onBackPress,
    dialogs,
    DatePicker,
    otherApps,

    shortcuts,
    reminders,
  };
}
