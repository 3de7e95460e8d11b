import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// A debug build is left alone: its launcher chooses the script once it has a window.
const START_HOST = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif`;

/**
 * With scenes, Expo starts JavaScript when a window connects, and a relaunch for location has no
 * window. This starts it at launch, so that the position task runs. A later window joins it.
 */
const withBackgroundStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'background-start',
      src: mod.modResults.contents,
      newSrc: START_HOST,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withBackgroundStart;
