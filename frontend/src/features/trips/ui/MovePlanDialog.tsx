import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';

interface MovePlanDialogProps {
  days: number;
  bookings: number;
  onAnswer: (movesPlan: boolean) => void;
  /** Goes back to the form, with nothing saved. */
  onClose: () => void;
}

export function MovePlanDialog(props: MovePlanDialogProps): ReactNode {
  const { days, bookings, onAnswer, onClose } = props;
  const distance = `${countOf(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}`;
  const staying = bookings > 0 ? `Expenses and your ${countOf(bookings, 'booking')}` : 'Expenses';
  return (
    <Dialog
      title="Move the plan too?"
      message={`Stops, lodging, arrivals, files and journal days can move ${distance} with the trip. ${staying} stay on their dates.`}
      onClose={onClose}
    >
      <Button label="Move the plan" onPress={() => onAnswer(true)} />
      <Button variant="outlined" label="Keep its dates" onPress={() => onAnswer(false)} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
