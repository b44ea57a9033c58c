import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.evenbowl";

const config: ExpoConfig = {
  name: "Evenbowl",
  slug: "evenbowl",
  scheme: "evenbowl",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  web: { output: "single" },
  plugins: [
    // Without `root`, expo-router would take src/app as the routes directory.
    ["expo-router", { root: "./app" }],
  ],
};

export default config;
