import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

const PREBUILD_INPUTS = ["package.json", "app.config.ts", "assets", "plugins"];

/** Creates a directory that is deleted when the process exits. */
function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "evenbowl-release-"));
  process.once("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function runExpo(args: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
    encoding: "utf8",
  });
}

/** Exports the production bundles of both platforms with source maps, and returns the temporary output directory. */
export function exportBundles({ bytecode }: { bytecode: boolean }): string {
  const outputDirectory = createTemporaryDirectory();
  const args = ["export", "-p", "ios", "-p", "android", "--source-maps", "--output-dir", outputDirectory];
  runExpo(bytecode ? args : [...args, "--no-bytecode"], PROJECT_DIRECTORY);
  return outputDirectory;
}

/** Generates the native project of `platform` in a temporary copy of the app, and returns its directory. */
export function prebuildNativeProject(platform: "android" | "ios"): string {
  const copyDirectory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(copyDirectory, input), { recursive: true });
  }
  // On Windows, a junction needs no administrator rights. Other systems ignore the type.
  symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(copyDirectory, "node_modules"), "junction");
  runExpo(["prebuild", "--no-install", "--platform", platform], copyDirectory);
  return path.join(copyDirectory, platform);
}
