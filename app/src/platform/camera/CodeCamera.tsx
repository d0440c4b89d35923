import {CameraView, type BarcodeScanningResult, type BarcodeSettings} from 'expo-camera';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {trackSightings} from './sightings';
import type {CodeCameraProps} from './types';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr', 'datamatrix'],
};

// Phones do not report empty frames, so a timer stands in for them. expo-camera holds back
// an identical report for 500 ms, so a code is gone only after a longer silence.
const LOOK_MS = 100;
const MISSES_UNTIL_GONE = 8;

export function CodeCamera({torch, onCode, onFailure}: CodeCameraProps) {
  const [sightings] = useState(() => trackSightings(MISSES_UNTIL_GONE));

  useEffect(() => {
    const timer = setInterval(sightings.nextLook, LOOK_MS);
    return () => clearInterval(timer);
  }, [sightings]);

  const report = ({raw, data}: BarcodeScanningResult) => {
    // On Android `data` is tidied for display; `raw` keeps the separators of a GS1 label.
    const code = raw ?? data;
    if (sightings.isNew(code)) onCode(code);
  };

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={report}
      onMountError={onFailure}
    />
  );
}
