import {createAudioPlayer} from 'expo-audio';

/** Loads a short sound for the life of the app, and gives the function that plays it from its start. */
export function loadSound(source: number): () => void {
  const player = createAudioPlayer(source);
  return () => void player.seekTo(0).then(() => player.play());
}
