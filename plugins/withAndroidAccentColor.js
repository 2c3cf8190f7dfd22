const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorSetter(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value }),
  });
}

function addThemeAttribute(config) {
  return {
    ...config,
    modResults: Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  };
}

/** Replaces the default teal of Android's date and time dialogs and text selection handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorSetter(light)],
    [withAndroidColorsNight, createColorSetter(dark)],
    [withAndroidStyles, addThemeAttribute],
  ]);
};
