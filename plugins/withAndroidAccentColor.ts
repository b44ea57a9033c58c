import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from "expo/config-plugins";

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = "colorAccent";

/**
 * Sets the app theme's `colorAccent`, which tints the date and time pickers and the text selection handles.
 * The datetimepicker plugin is not used because its styles extend light themes, also in dark mode.
 */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  config = withAndroidColors(config, modConfig => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, modConfig => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: dark });
    return modConfig;
  });
  return withAndroidStyles(config, modConfig => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
