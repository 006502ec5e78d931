import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

function createColorAction(value: string): Parameters<typeof withAndroidColors>[1] {
  return (modConfig) => {
    AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
    return modConfig;
  };
}

const withAccentStyle: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });

/** Colors the date dialog and the text selection handles, which are teal by default. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) =>
  withPlugins(config, [
    [withAndroidColors, createColorAction(colors.light)],
    [withAndroidColorsNight, createColorAction(colors.dark)],
    withAccentStyle,
  ]);

export default withAndroidAccentColor;
