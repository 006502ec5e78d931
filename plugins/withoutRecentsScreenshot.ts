import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`;

/**
 * Keeps balances out of the recent apps thumbnail on Android 13 and later. Android captures it
 * before JavaScript can draw a cover. Unlike FLAG_SECURE, this still allows screenshots.
 */
const withoutRecentsScreenshot: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'without-recents-screenshot',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withoutRecentsScreenshot;
