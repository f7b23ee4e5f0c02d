import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './overlayProps';

/** A layer over the whole app that keeps its React context. The last one mounted is on top. */
export function Overlay({ label, role, onRequestClose, children }: OverlayProps): ReactNode {
  const layer = (
    <GestureHandlerRootView
      role={role}
      aria-label={label}
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </GestureHandlerRootView>
  );

  // iOS presents one Modal at a time, so a question could not open over a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {layer}
    </Modal>
  );
}
