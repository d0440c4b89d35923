import type {ReactNode} from 'react';
import {Modal} from 'react-native';
import {useReducedMotion} from './motion';

export interface SheetWindowProps {
  label: string;
  /** Android's back button, or a browser's Escape key. */
  onClose: () => void;
  /** Its parent already fills the screen and lies above everything else. */
  topmost: boolean;
  children: ReactNode;
}

/** Lifts a sheet above the rest of the app. */
export function SheetWindow({label, onClose, children}: SheetWindowProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
