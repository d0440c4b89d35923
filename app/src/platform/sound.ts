import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';

// iOS refuses sound during a phone call, and the work goes on without it.
const stayQuiet = () => undefined;

/** Loads a short sound for the life of the app, and gives the function that plays it from its start. */
export function loadSound(source: number): () => void {
  // Until a mode is set, a beep stops the driver's spoken directions, and an iPhone's silent switch mutes every scan.
  setAudioModeAsync({interruptionMode: 'mixWithOthers', playsInSilentMode: true}).catch(stayQuiet);
  const player = createAudioPlayer(source, {keepAudioSessionActive: true});
  async function play() {
    await player.seekTo(0);
    player.play();
  }
  return () => void play().catch(stayQuiet);
}
