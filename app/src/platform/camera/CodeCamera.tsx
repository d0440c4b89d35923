import {CameraView, type BarcodeScanningResult, type BarcodeSettings} from 'expo-camera';
import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {trackSightings} from './sightings';
import type {CodeCameraProps} from './types';
import {isInView, type Size} from './viewfinder';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr', 'datamatrix'],
};

// Phones do not report empty frames, so a timer stands in for them. expo-camera holds back
// an identical report for 500 ms, so a code is gone only after a longer silence.
const LOOK_MS = 100;
const MISSES_UNTIL_GONE = 8;

export function CodeCamera({torch, onCode, onFailure}: CodeCameraProps) {
  const [sightings] = useState(() => trackSightings(MISSES_UNTIL_GONE));
  const view = useRef<Size>({width: 0, height: 0});

  useEffect(() => {
    const timer = setInterval(sightings.nextLook, LOOK_MS);
    return () => clearInterval(timer);
  }, [sightings]);

  const report = ({raw, data, cornerPoints = []}: BarcodeScanningResult) => {
    // Android reports only the first code of a frame, which may be hiding any other.
    if (Platform.OS === 'android') sightings.keepAll();
    // There `data` is tidied for display; `raw` keeps the separators of a GS1 label.
    const code = raw ?? data;
    if (isInView(cornerPoints, view.current) && sightings.isNew(code)) onCode(code);
  };

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={SETTINGS}
      onLayout={event => (view.current = event.nativeEvent.layout)}
      onBarcodeScanned={report}
      onMountError={onFailure}
    />
  );
}
