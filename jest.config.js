const { transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Packages that ship untranspiled code, beyond those that jest-expo already transforms. */
const UNTRANSPILED_PACKAGES = ["@shopify/flash-list", "react-error-boundary"];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
    testEnvironment: "<rootDir>/test/environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 120_000,
  // Without a restart, a worker grows beyond 2 GB and can take longer to exit than Jest waits.
  workerIdleMemoryLimit: "512MB",
};
