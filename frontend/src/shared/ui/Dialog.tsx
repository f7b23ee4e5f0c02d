import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** The answers, as buttons. */
  children: ReactNode;
}

/** A question, shown while mounted. For yes or no, call `useConfirm` instead. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactNode {
  return (
    <Overlay role="alertdialog" label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        className="absolute inset-0 items-center justify-center px-6"
      >
        <Scrim onPress={onClose} />
        <View className="max-h-[85%] w-full max-w-sm rounded-sheet border border-line bg-panel">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
            <Text role="heading" aria-level={2} variant="section">
              {title}
            </Text>
            {!!message && <Text tone="quiet">{message}</Text>}
            <View className="mt-3 gap-2">{children}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
