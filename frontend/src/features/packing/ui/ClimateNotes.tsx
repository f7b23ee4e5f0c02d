import { byOrder } from '@dayfarer/core/order';
import type { ClimateNote } from '@dayfarer/core/records';
import { memo, type ReactNode } from 'react';
import { deviceLocale } from '@/shared/format/deviceLocale';
import { Banner } from '@/shared/ui/Banner';
import { describeClimate } from '../model/climate';

interface ClimateNotesProps {
  notes: readonly ClimateNote[];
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
