import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { AndroidModal } from './AndroidModal';
import type { OverlayProps } from './overlayProps';
import { useIsSystemSheetOpen } from './systemSheet';

// `display: 'none'` would resize a bottom sheet's container to zero, which can close the sheet.
const HIDDEN_STYLE = { opacity: 0, pointerEvents: 'none' } as const;

/** A layer over the whole app that keeps its React context. The last one mounted is on top. */
export function Overlay({ label, role, onRequestClose, children }: OverlayProps): ReactNode {
  const isHidden = useIsSystemSheetOpen() && Platform.OS === 'ios';
  const layer = (
    <GestureHandlerRootView
      role={role}
      aria-label={label}
      aria-hidden={isHidden}
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, isHidden && HIDDEN_STYLE]}
    >
      {children}
    </GestureHandlerRootView>
  );

  // A KeyboardAvoidingView does not avoid a keyboard that was visible before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // iOS presents one Modal at a time, so a question could not open over a sheet.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
        {layer}
      </FullWindowOverlay>
    );
  }
  return <AndroidModal onRequestClose={onRequestClose}>{layer}</AndroidModal>;
}
