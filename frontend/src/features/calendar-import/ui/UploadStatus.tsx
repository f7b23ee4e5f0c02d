import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasCode, messageOf, NEEDS_CONNECTION } from '@/shared/api';
import { useIsOnline } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Spinner } from '@/shared/ui/Spinner';
import { Text } from '@/shared/ui/Text';
import type { UploadState } from '../model/useCalendarFiles';

interface UploadStatusProps {
  state: UploadState;
  onPickFiles: () => void;
}

/** Every state of the import screen that has no events to preview. */
export function UploadStatus({ state, onPickFiles }: UploadStatusProps): ReactNode {
  const isOnline = useIsOnline();
  const pickAgainAction = { label: 'Choose another file', onPress: onPickFiles };

  switch (state.status) {
    case 'idle':
      return (
        <>
          {!isOnline && <Banner icon="cloud-off-outline" message={NEEDS_CONNECTION} />}
          <EmptyState
            icon="calendar-import"
            title="Bring your bookings in"
            message="Choose an .ics file from an airline, a railway, a hotel or a calendar app. You see its events before any are added."
            action={{ label: 'Choose a file', onPress: onPickFiles }}
          />
        </>
      );
    case 'pending':
      return (
        <View className="grow items-center justify-center gap-4">
          <Spinner label="Reading the file" />
          <Text variant="section">Reading the file…</Text>
          <Button variant="text" label="Cancel" onPress={state.cancel} />
        </View>
      );
    case 'error': {
      const isFileRejected = hasCode(state.error, 'invalid', 'too_large');
      return (
        <EmptyState
          tint="bad"
          icon={hasCode(state.error, 'unreachable') ? 'cloud-off-outline' : 'file-alert-outline'}
          title={isFileRejected ? 'This file can’t be imported' : 'The file wasn’t read'}
          message={messageOf(state.error)}
          action={isFileRejected ? pickAgainAction : { label: 'Retry', onPress: state.retry }}
        />
      );
    }
    case 'success':
      return (
        <EmptyState
          tint="neutral"
          icon="calendar-blank-outline"
          title="No events to add"
          message={state.calendar.notices.join(' ') || 'This calendar is empty.'}
          action={pickAgainAction}
        />
      );
  }
}
