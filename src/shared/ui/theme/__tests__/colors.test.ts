import { hex as calculateContrast } from "wcag-contrast";

import { COLORS_BY_SCHEME } from "../colors";

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ["background", "surface", "control", "sheet"];

const TEXT_BACKGROUND_PAIRS = [
  ...["text", "secondaryText", "accentText", "highText"].flatMap(text => SURFACES.map(surface => [text, surface])),
  ...["accent", "low", "medium", "high"].map(hue => [`${hue}Text`, `${hue}Tint`]),
  ["secondaryText", "accentTint"],
  ["accentLabel", "accentFill"],
  ["mediaText", "mediaBackground"],
  ["background", "text"],
];

describe.each(Object.entries(COLORS_BY_SCHEME))("the %s theme", (_scheme, colors) => {
  it.each(TEXT_BACKGROUND_PAIRS)("gives %s on %s a contrast of at least 4.5:1", (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
