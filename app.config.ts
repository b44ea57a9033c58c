import type { ExpoConfig } from "expo/config";

import englishStrings from "./assets/locales/en.json";
import { version } from "./package.json";

const APPLICATION_ID = "app.evenbowl";
const BRAND_COLOR = "#FF6B35";
const cameraPermission = englishStrings.ios.NSCameraUsageDescription;
const photosPermission = englishStrings.ios.NSPhotoLibraryUsageDescription;

const config: ExpoConfig = {
  name: "Evenbowl",
  slug: "evenbowl",
  scheme: "evenbowl",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/images/icon.png",
  locales: { en: "./assets/locales/en.json", ko: "./assets/locales/ko.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", favicon: "./assets/images/favicon.png" },
  plugins: [
    // Without `root`, expo-router would take src/app as the routes directory.
    // Its generated /_sitemap screen would be outside the disclaimer guard.
    ["expo-router", { root: "./app", sitemap: false }],
    ["expo-localization", { supportedLocales: ["en", "ko"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/images/splash-icon.png", backgroundColor: "#000000" },
      },
    ],
    [
      "expo-camera",
      { cameraPermission, microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ["expo-image-picker", { cameraPermission, photosPermission, microphonePermission: false }],
    "@react-native-vector-icons/ionicons",
    // The theme's accent text colors: BRAND_COLOR has a contrast ratio below 4.5:1 on the system dialogs.
    ["./plugins/withAndroidAccentColor", { light: "#B23F19", dark: "#FF9A70" }],
    "./plugins/withAndroidBackupExclusion",
    "./plugins/withAndroidReleaseManifest",
    "./plugins/withIosBackupExclusion",
  ],
};

export default config;
