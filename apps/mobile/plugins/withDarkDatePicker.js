const { withAndroidStyles } = require('expo/config-plugins');

/** The date picker's own plugin bases its style on a light theme, whatever the app's is. */
module.exports = function withDarkDatePicker(config) {
  return withAndroidStyles(config, (styles) => {
    const picker = styles.modResults.resources.style.find(
      (style) => style.$.name === 'DatePickerDialogTheme',
    );
    picker.$.parent = 'Theme.AppCompat.DayNight.Dialog';
    return styles;
  });
};
