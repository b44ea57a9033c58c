import path from "node:path";

import { AndroidConfig, withAndroidManifest, withDangerousMod, XML, type ConfigPlugin } from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";
// Excluding "root" does not exclude the other domains, although their directories are inside it.
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** Excludes all app data from cloud backups and device transfers. `allowBackup` omits transfers since Android 12. */
const withAndroidBackupExclusion: ConfigPlugin = config => {
  config = withDangerousMod(config, [
    "android",
    async modConfig => {
      const exclude = STORAGE_DOMAINS.map(domain => ({ $: { domain, path: "." } }));
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: { "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } } },
      });
      return modConfig;
    },
  ]);
  return withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withAndroidBackupExclusion;
