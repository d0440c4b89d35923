import {Asset} from 'expo-asset';

export function loadSound(source: number): () => void {
  const audio = new Audio(Asset.fromModule(source).uri);
  return () => {
    audio.currentTime = 0;
    // A browser refuses sound until the page has been touched.
    audio.play().catch(() => undefined);
  };
}
