import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** Returns the executable that `CHROMIUM_PATH` names, or else the first Chromium or Chrome on `PATH`. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) throw new Error(`CHROMIUM_PATH does not exist: ${configuredPath}`);
    return configuredPath;
  }

  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(", ")}. Set CHROMIUM_PATH to a Chromium executable.`);
  }
  return executablePath;
}
