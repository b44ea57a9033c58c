import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

// The first statement of application(_:didFinishLaunchingWithOptions:) in Expo's AppDelegate.swift.
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const BACKUP_EXCLUSION_SWIFT = `    do {
      var documentsURL = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the Documents directory from backups: %@", error.localizedDescription)
    }`;

/** Returns `appDelegateSource` with the exclusion added once. Throws if it does not match `LAUNCH_ANCHOR`. */
export function addBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: BACKUP_EXCLUSION_SWIFT,
    tag: "backup-exclusion",
    anchor: LAUNCH_ANCHOR,
    offset: 0,
    comment: "//",
  }).contents;
}

/**
 * Excludes Documents, which contains the store (Documents/mmkv) and the photos (Documents/photos), from backups at
 * every launch. The flag is on their parent, so it also applies to a directory that is created after the launch.
 */
const withIosBackupExclusion: ConfigPlugin = config =>
  withAppDelegate(config, modConfig => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });

export default withIosBackupExclusion;
