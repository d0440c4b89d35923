import type {DetectedBarcode} from 'barcode-detector/ponyfill';
import {CameraView} from 'expo-camera';
import {useEffect, useEffectEvent, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {startDecoder} from './browserDecoder';
import {trackSightings} from './sightings';
import type {CodeCameraProps} from './types';
import {isInView, toViewPoint} from './viewfinder';

const LOOK_MS = 130;
const MISSES_UNTIL_GONE = 4;

function isShown({cornerPoints}: DetectedBarcode, video: HTMLVideoElement): boolean {
  const picture = {width: video.videoWidth, height: video.videoHeight};
  const view = {width: video.clientWidth, height: video.clientHeight};
  const corners = cornerPoints.map(corner => toViewPoint(corner, picture, view));
  return isInView(corners, view);
}

/**
 * expo-camera shows the picture, but the frames are read here. Its own browser loop reports a code only every
 * 600 ms and says nothing of empty frames, which makes a quick second showing look like the first.
 */
export function CodeCamera({torch, onCode, onFailure}: CodeCameraProps) {
  const frame = useRef<View & HTMLElement>(null);
  const report = useEffectEvent(onCode);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    let stopped = false;
    async function watch() {
      const decoder = await startDecoder();
      const sightings = trackSightings(MISSES_UNTIL_GONE);
      while (!stopped) {
        const video = frame.current?.querySelector('video');
        if (video && !document.hidden && video.readyState >= video.HAVE_CURRENT_DATA) {
          const found = await decoder.detect(video);
          sightings.nextLook();
          for (const {rawValue} of found.filter(code => isShown(code, video))) {
            if (!stopped && sightings.isNew(rawValue)) report(rawValue);
          }
        }
        await new Promise(resolve => setTimeout(resolve, LOOK_MS));
      }
    }
    watch().catch(() => stopped || fail());
    return () => {
      stopped = true;
    };
  }, []);

  return (
    <View ref={frame} style={StyleSheet.absoluteFill} aria-hidden>
      <CameraView style={StyleSheet.absoluteFill} facing="back" enableTorch={torch} onMountError={onFailure} />
    </View>
  );
}
