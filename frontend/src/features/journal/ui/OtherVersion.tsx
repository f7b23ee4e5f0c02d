import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import type { EntryDraft } from '../model/EntryDraft';
import { useVersionActions } from '../model/useVersionActions';
import type { Version } from '../model/versions';
import { excerptOf } from './excerpt';

interface OtherVersionProps {
  version: Version;
  canEdit: boolean;
  /** The text that it is merged into, or dismissed in favour of. */
  draft: () => EntryDraft;
}

/** A text that was written without sight of the one above it. */
export function OtherVersion({ version, canEdit, draft }: OtherVersionProps): ReactNode {
  const { merge, dismiss } = useVersionActions(draft);
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? version.text : excerptOf(version.text);
  return (
    <View
      role="group"
      aria-label="Another version"
      className="gap-2 rounded-control bg-warn-wash p-3"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name="call-split" size={16} tone="warn" />
        <Text variant="label" tone="warn" className="shrink">
          Also written on another device
        </Text>
      </View>
      <Text selectable>{shown}</Text>
      <ChipRow>
        {canEdit && <Chip label="Merge" icon="call-merge" onPress={() => merge(version)} />}
        {canEdit && <Chip label="Dismiss" onPress={() => dismiss(version)} />}
        {shown !== version.text && <Chip label="Read all" onPress={() => setIsWhole(true)} />}
      </ChipRow>
    </View>
  );
}
