import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../theme/tokens';
import { GUTTER, TAB_BAR_HEIGHT, useTabBarGap } from './layout';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { registerToastOutlet, closeToast, useToastStore, type Toast } from './toastStore';

const READ_MS = 4000;
const READ_AND_ACT_MS = 8000;

export function ToastOutlet({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const id = useId();
  useLayoutEffect(() => registerToastOutlet(id), [id]);
  const toast = useToastStore((state) => (state.outletIds.at(-1) === id ? state.toast : null));
  // Each navigation changes the clearance, which matters only while there is a toast.
  const clearance = useToastStore((state) => (state.toast && state.clearance?.height) ?? 0);
  const covered = {
    top: useSafeAreaInsets().top,
    bottom: Math.max(clearance, useTabBarGap() + TAB_BAR_HEIGHT),
  };

  return (
    <View aria-live="polite" style={[styles.host, { [edge]: covered[edge] + GUTTER }]}>
      {toast && <ToastBar toast={toast} />}
    </View>
  );
}

function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const { message, action } = toast;

  useEffect(() => {
    const timer = setTimeout(closeToast, toast.action ? READ_AND_ACT_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      testID="app-toast"
      style={SHADOWS.floating}
      className="min-h-12 w-full max-w-md flex-row items-center gap-4 rounded-control bg-text px-4 py-3"
    >
      <Text tone="page" numberOfLines={4} className="flex-1">
        {message}
      </Text>
      {action && (
        <TextLink
          label={action.label}
          tone="brandWash"
          onPress={() => {
            closeToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
