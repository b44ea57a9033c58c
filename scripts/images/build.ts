import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "../findChromium";

const IMAGE_DIRECTORY = path.resolve(__dirname, "../../assets/images");
const BACKGROUND_CSS = "background: #FF6B35;";
const ROUNDED_CORNERS_CSS = "border-radius: 23%;";
// Android launchers show the central 72 dp of an adaptive icon's 108 dp layers.
const ADAPTIVE_SCALE_CSS = "scale: calc(72 / 108);";

const IMAGES = [
  { fileName: "icon.png", size: 1024, css: BACKGROUND_CSS },
  { fileName: "adaptive-icon.png", size: 1024, css: ADAPTIVE_SCALE_CSS },
  { fileName: "adaptive-icon-monochrome.png", size: 1024, css: `${ADAPTIVE_SCALE_CSS} filter: brightness(0);` },
  { fileName: "splash-icon.png", size: 1024, css: `${BACKGROUND_CSS} ${ROUNDED_CORNERS_CSS}` },
  { fileName: "favicon.png", size: 96, css: `${BACKGROUND_CSS} ${ROUNDED_CORNERS_CSS}` },
];

async function renderImages(): Promise<void> {
  const markSvg = readFileSync(path.join(IMAGE_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, size, css } of IMAGES) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<style>body { margin: 0; } svg { display: block; ${css} }</style>${markSvg}`);
      await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
      console.log(`Rendered ${fileName} (${size} px)`);
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
