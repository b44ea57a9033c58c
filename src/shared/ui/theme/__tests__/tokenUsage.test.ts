import { readSourceCode } from "@test/sourceCode";
import { COLORS_BY_SCHEME } from "../colors";
import { radius, spacing, typeScale } from "../metrics";

// A template such as `${band}Fill` uses the token of every band.
const SOURCE_CODE = readSourceCode().replace(/`\$\{[\w.]*band\}(\w+)`/g, '"low$1" "medium$1" "high$1"');

it.each([
  ["color", COLORS_BY_SCHEME.light, name => `colors\\.${name}\\b|"${name}"`],
  ["spacing", spacing, name => `spacing\\.${name}\\b`],
  ["radius", radius, name => `radius\\.${name}\\b`],
  ["type size", typeScale, name => `typeScale\\.${name}\\b|size=(\\{[^}]*)?"${name}"`],
])("has no %s token that the source never uses", (_kind, tokens, buildUsagePattern) => {
  const unusedNames = Object.keys(tokens).filter(name => !new RegExp(buildUsagePattern(name)).test(SOURCE_CODE));

  expect(unusedNames).toEqual([]);
});
