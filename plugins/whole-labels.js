const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Android 15 wraps text by its glyphs' outlines, while React Native measures their advances. Where
 * a glyph overhangs, as Jost's J does, a label's last word drops to a line that is never shown.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return mod;
  });
