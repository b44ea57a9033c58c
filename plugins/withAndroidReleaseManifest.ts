import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

// expo-camera declares the ML Kit entry even with its scanner disabled. It makes Google Play download a barcode model.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
  <application>
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"/>
  </application>
</manifest>
`;

/**
 * Removes from release builds the manifest entries that only Metro and the development client need.
 * `android.blockedPermissions` would remove them from debug builds too.
 */
const withAndroidReleaseManifest: ConfigPlugin = config =>
  withDangerousMod(config, [
    "android",
    async modConfig => {
      const sourceSetDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/release");
      await mkdir(sourceSetDirectory, { recursive: true });
      await writeFile(path.join(sourceSetDirectory, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

export default withAndroidReleaseManifest;
