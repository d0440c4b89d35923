import {useEffect, useState} from 'react';
import {Keyboard, Modal, StyleSheet, View} from 'react-native';
import type {SheetWindowProps} from './SheetWindow';

// iOS opens or closes one modal at a time. A second change in the same moment is dropped, which leaves an invisible
// layer that takes every touch. So a modal opens only after the last has gone, and a question uses none.
const LAST_MODAL_GONE_MS = 50;

function Layer({onClose, children}: SheetWindowProps) {
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function OwnModal(props: SheetWindowProps) {
  const [visible, setVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), LAST_MODAL_GONE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Modal transparent visible={visible} animationType="none" onRequestClose={props.onClose}>
      <Layer {...props} />
    </Modal>
  );
}

export function SheetWindow(props: SheetWindowProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return props.topmost ? <Layer {...props} /> : <OwnModal {...props} />;
}
