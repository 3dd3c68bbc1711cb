const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Before Android 13 only FLAG_SECURE hides the preview, and it also blocks screenshots.
const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/**
 * Keeps console output out of the app switcher. Android takes its picture before JavaScript can cover the screen.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withHiddenRecentsPreview(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'hidden-recents-preview',
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return activityConfig;
  });
};
