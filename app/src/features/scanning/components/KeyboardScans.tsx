import {useEffect, useEffectEvent} from 'react';
import {Keyboard} from 'react-native';
import {HardwareScanner} from '../../../platform/hardwareScanner/HardwareScanner';
import type {HardwareScannerProps} from '../../../platform/hardwareScanner/types';
import {onFieldScan} from '../../../services/fieldScans';

/** Hears a scanner that acts as a keyboard, also while a number field has the focus. */
export function KeyboardScans(props: HardwareScannerProps) {
  const report = useEffectEvent(props.onCode);
  useEffect(
    () =>
      onFieldScan(code => {
        Keyboard.dismiss();
        report(code);
      }),
    [],
  );
  return <HardwareScanner {...props} />;
}
