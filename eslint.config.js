const { readdirSync } = require("node:fs");

const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const LAYERS = ["app", "features", "entities", "shared"];
const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

const upwardImportZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: ["./app", ...LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`)],
  message: "Imports go downward only: app, features, entities, shared.",
}));

const siblingImportZones = ["features", "entities"].flatMap(layer =>
  readdirSync(`src/${layer}`).map(slice => ({
    target: `./src/${layer}/${slice}`,
    from: `./src/${layer}`,
    except: [`./${slice}`],
    message: "A slice does not import its siblings.",
  })),
);

const toolingImportZone = {
  target: ["./index.tsx", "./app", "./src"],
  from: ["./dev", "./test", "./e2e", "./scripts"],
  message: "The release works without dev/, test/, e2e/ and scripts/.",
};

const hermesBans = [
  "MemberExpression[property.name='toSorted']",
  "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
  "MemberExpression[object.name='Iterator']",
  "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
].map(selector => ({ selector, message: "Hermes does not implement this API." }));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/android/", "**/ios/", "**/expo-env.d.ts"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["index.tsx", "app/**", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...upwardImportZones, ...siblingImportZones, toolingImportZone] },
      ],
      "no-restricted-globals": ["error", "window", "document", "navigator", "localStorage", "__DEV__"],
      "no-restricted-syntax": ["error", ...hermesBans],
    },
  },
]);
