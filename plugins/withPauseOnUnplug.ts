import { CodeGenerator, type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

// Only the system can send this broadcast, so the receiver needs no export flag.
const REGISTER_RECEIVER = `    registerReceiver(
      object : android.content.BroadcastReceiver() {
        override fun onReceive(context: android.content.Context, intent: android.content.Intent) {
          val audio = context.getSystemService(android.content.Context.AUDIO_SERVICE) as android.media.AudioManager
          for (action in listOf(android.view.KeyEvent.ACTION_DOWN, android.view.KeyEvent.ACTION_UP)) {
            audio.dispatchMediaKeyEvent(android.view.KeyEvent(action, android.view.KeyEvent.KEYCODE_MEDIA_PAUSE))
          }
        }
      },
      android.content.IntentFilter(android.media.AudioManager.ACTION_AUDIO_BECOMING_NOISY)
    )`;

/**
 * Presses the media pause key when earphones are unplugged. On Android expo-video would play on through the
 * speaker, but its media session obeys that key. iOS pauses by itself.
 */
const withPauseOnUnplug: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'pause-on-unplug',
      src: mod.modResults.contents,
      newSrc: REGISTER_RECEIVER,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });

export default withPauseOnUnplug;
