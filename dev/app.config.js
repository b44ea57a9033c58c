const path = require("node:path");
const { getConfig } = require("expo/config");

const { name, slug, scheme, version, orientation, userInterfaceStyle } = getConfig(path.dirname(__dirname)).exp;

// This project root is only served and never prebuilt, so it needs none of the app's native settings or plugins.
/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  web: { output: "single", favicon: "../assets/images/favicon.png" },
};
