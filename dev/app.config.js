/* global __dirname */
const path = require("node:path");
const { getConfig } = require("expo/config");

const appDirectory = path.dirname(__dirname);
const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android, web } = getConfig(appDirectory).exp;

// This project root is only served and never prebuilt, so it needs none of the app's plugins or native assets.
/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name,
  // The QR code opens the development build through the exp+<slug> scheme.
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  // The terminal's "i" and "a" keys find the installed development build by these identifiers.
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  extra: { router: { sitemap: false } },
  web: { ...web, favicon: path.join(appDirectory, web.favicon) },
};
