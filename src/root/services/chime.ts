import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

const CHIME_ASSET: number = require('../../../assets/sounds/chime.wav');

/** Returns a function that plays the chime. The player is created on first use, not at launch. */
export function createChimePlayback(): () => void {
  let player: AudioPlayer | undefined;

  async function playFromStart(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    });
    if (player) await player.seekTo(0);
    player ??= createAudioPlayer(CHIME_ASSET);
    player.play();
  }

  // Rejects while another app holds the audio session, such as during a call.
  return () => void playFromStart().catch(() => undefined);
}
