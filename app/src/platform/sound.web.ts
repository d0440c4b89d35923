import {Asset} from 'expo-asset';

// Safari wants a touch of its own for each audio element, so every sound plays through this one context.
let shared: AudioContext | undefined;
const speaker = () => (shared ??= new AudioContext());

const stayQuiet = () => undefined;

// A browser allows sound only from a touch or a key, and iOS takes that back after a call or a locked screen.
function unlock() {
  if (speaker().state !== 'running') speaker().resume().catch(stayQuiet);
}
for (const gesture of ['click', 'touchend', 'keydown']) window.addEventListener(gesture, unlock, {capture: true});

async function decode(source: number): Promise<AudioBuffer> {
  const file = await fetch(Asset.fromModule(source).uri);
  return speaker().decodeAudioData(await file.arrayBuffer());
}

export function loadSound(source: number): () => void {
  let sound = decode(source).catch(stayQuiet);
  async function play() {
    const buffer = (await sound) ?? (await (sound = decode(source).catch(stayQuiet)));
    // A sound started while locked would come at the next touch, when it means nothing.
    if (!buffer || speaker().state !== 'running') return;
    const node = new AudioBufferSourceNode(speaker(), {buffer});
    node.connect(speaker().destination);
    node.start();
  }
  return () => void play();
}
