import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import { AndroidConfig } from "expo/config-plugins";

import packageLock from "../../package-lock.json";
import packageJson from "../../package.json";
import { prebuildNativeProject, PROJECT_DIRECTORY } from "./expoCli";

type BuildType = "debug" | "release";
type ManifestElement = { $: { "android:name": string; "tools:node"?: string } };

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const androidDirectory = prebuildNativeProject("android");
const appDirectory = path.join(androidDirectory, "app");
const libraryDirectories = Object.keys(packageLock.packages)
  .filter(packagePath => packagePath.startsWith("node_modules/"))
  .flatMap(packagePath => ["android", "ReactAndroid"].map(name => path.join(PROJECT_DIRECTORY, packagePath, name)))
  .filter(existsSync);

/** Returns the sorted names that the manifest merger keeps: those that no element marks with `tools:node="remove"`. */
function mergeElementNames(elements: ManifestElement[]): string[] {
  const names = new Set(elements.map(element => element.$["android:name"]));
  for (const element of elements) {
    if (element.$["tools:node"] === "remove") names.delete(element.$["android:name"]);
  }
  return [...names].sort();
}

/** Merges the manifests of the app and its npm libraries. Those of Maven dependencies need a Gradle build. */
async function readMergedManifest(buildType: BuildType): Promise<{ permissions: string[]; metaDataNames: string[] }> {
  const manifestPaths = [appDirectory, ...libraryDirectories]
    .flatMap(directory => ["main", buildType].map(name => path.join(directory, "src", name, "AndroidManifest.xml")))
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  return {
    permissions: mergeElementNames(manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? [])),
    metaDataNames: mergeElementNames(
      manifests.flatMap(({ manifest }) => manifest.application?.[0]?.["meta-data"] ?? []),
    ),
  };
}

async function readApplicationAttributes(): Promise<AndroidConfig.Manifest.ManifestApplication["$"]> {
  const manifest = await readAndroidManifestAsync(path.join(appDirectory, "src/main/AndroidManifest.xml"));
  return getMainApplicationOrThrow(manifest).$;
}

function hasMlKitDependency(libraryDirectory: string): boolean {
  return ["build.gradle", "build.gradle.kts"]
    .map(fileName => path.join(libraryDirectory, fileName))
    .filter(existsSync)
    .flatMap(filePath => readFileSync(filePath, "utf8").split("\n"))
    .some(line => line.includes("mlkit") && !line.includes("debugOnly"));
}

void describe("Android permissions", () => {
  void it("requests only the camera and vibration in a release build", async () => {
    const { permissions } = await readMergedManifest("release");

    assert.deepEqual(permissions, ["android.permission.CAMERA", "android.permission.VIBRATE"]);
  });

  void it("keeps network access for Metro in a debug build", async () => {
    const { permissions } = await readMergedManifest("debug");

    assert.ok(permissions.includes("android.permission.INTERNET"));
  });
});

void describe("Android backups", () => {
  void it("disables allowBackup", async () => {
    const attributes = await readApplicationAttributes();

    assert.equal(attributes["android:allowBackup"], "false");
  });

  void it("references the data extraction rules", async () => {
    const attributes = await readApplicationAttributes();

    assert.equal(attributes["android:dataExtractionRules"], "@xml/data_extraction_rules");
  });

  for (const section of ["cloud-backup", "device-transfer"]) {
    void it(`excludes the files directory, with the store and the photos, from ${section}`, () => {
      const rules = readFileSync(path.join(appDirectory, "src/main/res/xml/data_extraction_rules.xml"), "utf8");

      assert.match(rules, new RegExp(`<${section}>.*<exclude domain="file" path="\\."/>.*</${section}>`, "s"));
    });
  }
});

void describe("ML Kit in an Android release build", () => {
  void it("is declared by no library except expo-camera", () => {
    const expectedDirectory = path.join(PROJECT_DIRECTORY, "node_modules/expo-camera/android");

    assert.deepEqual(libraryDirectories.filter(hasMlKitDependency), [expectedDirectory]);
  });

  void it("is disabled by expo-camera's Gradle property", () => {
    const properties = readFileSync(path.join(androidDirectory, "gradle.properties"), "utf8");

    assert.match(properties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
  });

  void it("is not linked through expo-camera's prebuilt artifact, which ignores that property", () => {
    assert.ok(packageJson.expo.autolinking.android.buildFromSource.includes("expo-camera"));
  });

  void it("has no manifest entry", async () => {
    const { metaDataNames } = await readMergedManifest("release");
    const mlKitNames = metaDataNames.filter(name => name.includes("mlkit"));

    assert.deepEqual(mlKitNames, []);
  });
});
