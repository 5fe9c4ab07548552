const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    reactNativeFactory = factory\n';

// The wait lets a scene that is about to connect start React Native itself, with the link that
// opened the app. A development build is left alone, since its launcher picks the JavaScript.
// `RCTDevMenuConfiguration.default()` would crash, because a release build returns nil from it.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration())
      }
    }
#endif
`;

/**
 * With the scene life cycle, JavaScript starts only when a scene connects. iOS may connect none when
 * it relaunches the app for a location event, so this starts JavaScript with no screen.
 */
module.exports = function withBackgroundStart(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(START_WITHOUT_SCENE)) return mod;
    if (!contents.includes(ANCHOR)) throw new Error('The AppDelegate template has changed.');
    mod.modResults.contents = contents.replace(ANCHOR, ANCHOR + START_WITHOUT_SCENE);
    return mod;
  });
};
