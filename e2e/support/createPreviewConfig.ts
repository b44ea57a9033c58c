import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";

import { findChromium } from "../../scripts/findChromium";

const CHROMIUM_ARGUMENTS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
  "--use-fake-device-for-media-stream",
];

/** Returns the settings that serve the built preview on the loopback `port` and open it in a phone-sized Chromium. */
export function createPreviewConfig(port: number): PlaywrightTestConfig {
  const baseURL = `http://127.0.0.1:${port}`;
  return {
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    retries: 0,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: "list",
    use: {
      baseURL,
      actionTimeout: 20_000,
      viewport: { width: 390, height: 844 },
      locale: "en-US",
      timezoneId: "Asia/Seoul",
      permissions: ["camera"],
      launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    },
    webServer: {
      command: `serve dev/dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${port}`,
      cwd: path.join(__dirname, "../.."),
      env: { NO_UPDATE_CHECK: "1" },
      url: baseURL,
    },
  };
}
