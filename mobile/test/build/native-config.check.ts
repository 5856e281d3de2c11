import fs from "node:fs";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { parseStringPromise } from "xml2js";
import { autolinking, expo } from "./expo-cli";
import { prebuild } from "./prebuild";

const attributesOf = (elements = []) => elements.map(({ $ }) => $);
const nameOf = (attributes) => attributes["android:name"];

function mapsKeyOf({ application }) {
  return attributesOf(application["meta-data"]).find(
    (entry) => nameOf(entry) === "com.google.android.geo.API_KEY",
  )?.["android:value"];
}

async function librariesManifests() {
  const { dependencies } = await autolinking("verify");
  const texts = dependencies
    .map((library) =>
      path.join(library.path, "android/src/main/AndroidManifest.xml"),
    )
    .filter((file) => fs.existsSync(file))
    .map((file) => fs.readFileSync(file, "utf8"));
  return Promise.all(
    texts.map(async (text) => (await parseStringPromise(text)).manifest),
  );
}

/** As Gradle merges them: whatever any manifest asks for, less what one removes. */
function mergedPermissions(manifests) {
  const entries = manifests.flatMap((manifest) =>
    attributesOf(manifest["uses-permission"]),
  );
  const removed = entries
    .filter((entry) => entry["tools:node"] === "remove")
    .map(nameOf);
  return [...new Set(entries.map(nameOf))]
    .filter((name) => !removed.includes(name))
    .sort();
}

describe("a release build without a Maps key", () => {
  let build;
  beforeAll(async () => void (build = await prebuild()));

  test("asks Android only for what it uses", async () => {
    const manifests = [build.manifest, ...(await librariesManifests())];

    expect(mergedPermissions(manifests)).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.RECORD_AUDIO",
      "android.permission.VIBRATE",
    ]);
  });

  test("lays out from left to right, whatever the phone's language", () => {
    expect(build.application.$["android:supportsRtl"]).toBe("false");
    expect(build.info.ExpoLocalization_supportsRTL).toBe(false);
  });

  test("asks iOS only for what it uses, and says why", () => {
    const reasons = Object.entries(build.info).filter(([key]) =>
      key.includes("UsageDescription"),
    );

    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("add a photo"),
      NSLocalNetworkUsageDescription: expect.stringContaining("'s server"),
      NSLocationWhenInUseUsageDescription:
        expect.stringContaining("where a form"),
      NSMicrophoneUsageDescription: expect.stringContaining("voice note"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("that you pick"),
    });
  });

  test("may sync in the background on iOS, but not record or track there", () => {
    expect(build.info.UIBackgroundModes).toEqual(["fetch", "processing"]);
    expect(build.info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      "com.expo.modules.backgroundtask.processing",
    ]);
  });

  test("needs no entitlement from Apple, such as push or iCloud", () => {
    expect(build.entitlements).toEqual({});
  });

  test("stays out of Android's backups", () => {
    expect(build.application.$["android:allowBackup"]).toBe("false");
  });

  test("speaks only HTTPS", () => {
    expect(build.application.$["android:usesCleartextTraffic"]).toBeUndefined();
    expect(build.info.NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: false,
    });
  });

  test("opens fieldwork:// links", () => {
    const filters = build.application.activity[0]["intent-filter"];

    expect(filters.flatMap(({ data }) => attributesOf(data))).toEqual([
      { "android:scheme": "fieldwork" },
    ]);
    expect(build.info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      "fieldwork",
    );
  });

  test("follows the system's light or dark mode", () => {
    expect(build.info.UIUserInterfaceStyle).toBe("Automatic");
  });

  test("has no placeholder for the key", () => {
    expect(mapsKeyOf(build)).toBeUndefined();
  });
});

describe("a development build with a Maps key", () => {
  let build;
  beforeAll(async () => {
    build = await prebuild({
      APP_VARIANT: "development",
      EXPO_PUBLIC_SERVER_URL: undefined,
      GOOGLE_MAPS_API_KEY: "a-maps-key",
    });
  });

  test("hands the key to Google Maps", () => {
    expect(mapsKeyOf(build)).toBe("a-maps-key");
  });

  test("may reach Metro on the local network", () => {
    expect(build.info.NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: true,
    });
  });
});

test.each([
  ["a-maps-key", true],
  ["", false],
])("the app knows whether %j is a Maps key", async (key, hasMapsKey) => {
  const { stdout } = await expo(["config", "--type", "public", "--json"], {
    settings: { GOOGLE_MAPS_API_KEY: key },
  });

  expect(JSON.parse(stdout).extra.hasMapsKey).toBe(hasMapsKey);
});

test.each([
  [undefined, "Set EXPO_PUBLIC_SERVER_URL"],
  ["http://example.com", "A release build needs an https:// address"],
])("a release build for the server %j is refused", async (url, message) => {
  await expect(prebuild({ EXPO_PUBLIC_SERVER_URL: url })).rejects.toThrow(
    message,
  );
});
