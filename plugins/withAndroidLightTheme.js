const { withAndroidStyles } = require('expo/config-plugins');

/**
 * The app is light only. The template's theme follows the system, so in dark mode the window behind the app
 * would turn dark, and on Android `userInterfaceStyle` does nothing without a further native package.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    const theme = mod.modResults.resources.style?.find((style) => style.$.name === 'AppTheme');
    if (!theme) throw new Error('The Android template has no AppTheme style to make light.');
    theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return mod;
  });
