import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import { prebuildNativeProject } from "./expoCli";

const RELEASE_USAGE_KEYS = ["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"];
const DEV_CLIENT_USAGE_KEY = "NSLocalNetworkUsageDescription";

const iosDirectory = prebuildNativeProject("ios");
const infoPlist = readProjectFile("Evenbowl/Info.plist");

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(iosDirectory, relativePath), "utf8");
}

function findUsageKeys(source: string): string[] {
  return source.match(/\w+UsageDescription/g)?.sort() ?? [];
}

void describe("iOS usage descriptions", () => {
  void it("declares only the camera and the photo library, apart from the development client's", () => {
    const usageKeys = findUsageKeys(infoPlist).filter(key => key !== DEV_CLIENT_USAGE_KEY);

    assert.deepEqual(usageKeys, RELEASE_USAGE_KEYS);
  });

  void it("deletes the development client's in a release build", () => {
    const xcodeProject = readProjectFile("Evenbowl.xcodeproj/project.pbxproj");

    // expo-dev-launcher's build phase deletes the key only while it has the default text.
    assert.ok(xcodeProject.includes(`Delete :${DEV_CLIENT_USAGE_KEY}`));
    assert.match(infoPlist, new RegExp(`<key>${DEV_CLIENT_USAGE_KEY}</key>\\s*<string>Expo Dev Launcher`));
  });

  for (const language of ["en", "ko"]) {
    void it(`localizes each description in ${language}`, () => {
      const strings = readProjectFile(`Evenbowl/Supporting/${language}.lproj/InfoPlist.strings`);

      assert.deepEqual(findUsageKeys(strings), RELEASE_USAGE_KEYS);
    });
  }
});

void describe("iOS Documents directory", () => {
  void it("is excluded from backups before React Native starts", () => {
    const appDelegate = readProjectFile("Evenbowl/AppDelegate.swift");

    assert.match(appDelegate, /\.documentDirectory.*isExcludedFromBackup = true.*startReactNative/s);
  });

  void it("contains the MMKV store, which an app group would move elsewhere", () => {
    assert.doesNotMatch(infoPlist, /AppGroupIdentifier/);
  });

  void it("is not shared with the Files app", () => {
    assert.doesNotMatch(infoPlist, /UIFileSharingEnabled|UISupportsDocumentBrowser/);
  });
});
