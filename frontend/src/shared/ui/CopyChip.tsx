import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { useToast } from './useToast';

/** A booking's confirmation code, which a tap copies. */
export function CopyChip({ code }: { code: string }): ReactNode {
  const toast = useToast();

  async function copy(): Promise<void> {
    const isCopied = await setStringAsync(code).catch(() => false);
    toast(isCopied ? 'Confirmation code copied' : `Couldn’t copy it. The code is ${code}.`);
  }

  return (
    <Chip
      label={code}
      aria-label={`Copy confirmation code ${code}`}
      icon="content-copy"
      tint="neutral"
      onPress={copy}
    />
  );
}
