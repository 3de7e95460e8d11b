import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

// expo-notifications takes an intent for a tap by this extra.
const FORGET_OLD_TAP = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.removeExtra("google.message_id")`;

/**
 * Android recreates a killed activity with the intent that first started it. expo-notifications
 * holds one tap until JavaScript is up, so that old one would open, and the new one be dropped.
 */
const withFreshTaps: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'fresh-taps',
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_TAP,
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withFreshTaps;
