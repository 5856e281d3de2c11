// Lets this file import the project's TypeScript.
import "tsx/cjs";
import { APP_SCHEME } from "@fieldwork/core/api/links";
import type { ExpoConfig } from "expo/config";
import { parseServerUrl } from "./src/device/server-url";
import { DARK, LIGHT } from "./src/ui/tokens";

// docs/phone-build.md describes each of these settings.
const appId = process.env.APP_ID || "org.fieldwork.app";
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const isDevelopmentBuild = process.env.APP_VARIANT === "development";

if (!isDevelopmentBuild) {
  const serverUrl = parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  if (!serverUrl.startsWith("https://")) {
    throw new Error(
      "A release build needs an https:// address in EXPO_PUBLIC_SERVER_URL. For a development build, set APP_VARIANT=development.",
    );
  }
}

const WHY = {
  camera: "Fieldwork uses the camera when you add a photo or video to a form.",
  microphone:
    "Fieldwork uses the microphone when you add a voice note or video to a form.",
  photos:
    "Fieldwork reads only the photos and videos that you pick for a form.",
  location:
    "Fieldwork uses your position to record where a form was filled in, and to list the nearest sites first.",
  localNetwork:
    "Fieldwork needs this if your organization's server is on the network that you are using.",
};

/** Libraries ask for these. The app uses the system's pickers, and no push or overlay. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

const config: ExpoConfig = {
  name: "Fieldwork",
  slug: "fieldwork",
  version: "1.0.0",
  platforms: ["android", "ios"],
  scheme: APP_SCHEME,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  backgroundColor: LIGHT.holder,
  primaryColor: LIGHT.action,
  extra: { hasMapsKey: Boolean(mapsKey) },

  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: LIGHT.holder,
    },
  },

  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: WHY.localNetwork,
      // Metro speaks plain HTTP. Android allows that in its debug builds alone.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: isDevelopmentBuild },
    },
  },

  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopmentBuild }],
    "expo-background-task",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 180,
        backgroundColor: LIGHT.holder,
        dark: { image: "./assets/splash.png", backgroundColor: DARK.holder },
      },
    ],
    [
      "expo-camera",
      { cameraPermission: WHY.camera, barcodeScannerEnabled: false },
    ],
    [
      "expo-audio",
      { microphonePermission: WHY.microphone, enableBackgroundPlayback: false },
    ],
    ["expo-image-picker", { photosPermission: WHY.photos }],
    // The app is in English. An Arabic phone would mirror its layout, but not its arrows or charts.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: WHY.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: LIGHT.action,
        enableRemoteNotifications: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKey }],
  ],
};

export default config;
