import { byOrder, type Ordered } from '@dayfarer/core/order';
import { memo, type ReactNode } from 'react';
import { deviceLocale } from '@/shared/format/deviceLocale';
import { Banner } from '@/shared/ui/Banner';
import { describeClimate, type Climate } from '../model/climate';

interface ClimateNotesProps {
  notes: readonly (Ordered & Climate)[];
}

export const ClimateNotes = memo(function ClimateNotes({ notes }: ClimateNotesProps): ReactNode {
  return [...notes].sort(byOrder).map((note, index) => {
    const { sentence, icon } = describeClimate(note, deviceLocale.regionCode);
    return (
      <Banner
        key={note.id}
        icon={icon}
        message={sentence}
        className={index === 0 ? 'mt-3' : 'mt-2'}
      />
    );
  });
});
