import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/shared/ui/Card';
import { classes } from '@/shared/ui/classes';
import { Cover } from '@/shared/ui/Cover';
import { IconButton } from '@/shared/ui/IconButton';
import { Pill } from '@/shared/ui/Pill';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

/** A name ends before the sun when the screen has this much width for each of its letters. */
const CLEAR_OF_SUN_PX = 22;

export interface TripCoverProps {
  trip: Trip;
  photoUri: string | undefined;
  /** A one-line cover, so that a second trip does not push the tasks out of view. */
  slim: boolean;
  onOpen: () => void;
}

interface TripFrameProps extends TripCoverProps {
  /** "In 3 days". */
  when: string;
  onDismiss?: () => void;
  children: ReactNode;
}

export function TripFrame(props: TripFrameProps): ReactNode {
  const { trip, when, photoUri, slim, onOpen, onDismiss, children } = props;
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card role="group" aria-label={trip.name}>
      <Touchable aria-label={`${trip.name}, ${when}`} onPress={onOpen}>
        <Cover
          colorIndex={trip.colorIndex}
          photoUri={photoUri}
          sunless={slim || trip.name.length * fontScale * CLEAR_OF_SUN_PX > width}
          className={classes(
            'justify-between gap-2 px-3.5 py-3',
            slim ? 'flex-row-reverse items-center' : 'min-h-[104px] items-start',
            onDismiss && 'pr-12'
          )}
        >
          <Pill tint="white" label={when} />
          <Text
            variant={slim ? 'section' : 'heading'}
            tone="white"
            numberOfLines={2}
            className="shrink"
          >
            {trip.name}
          </Text>
        </Cover>
      </Touchable>
      {onDismiss && (
        <IconButton
          icon="close"
          tint="white"
          size={16}
          label={`Dismiss ${trip.name}`}
          onPress={onDismiss}
          className="absolute right-1 top-[3px]"
        />
      )}
      {/* Each row draws the line above it, and the first one's hides under the cover. */}
      <View className="overflow-hidden">
        <View className="-mt-px">{children}</View>
      </View>
    </Card>
  );
}
