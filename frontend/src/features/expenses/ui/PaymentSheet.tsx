import { KINDS, type Settlement, type Trip } from '@dayfarer/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useWorkspace } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { Button } from '@/shared/ui/Button';
import { changedValues } from '@/shared/ui/form/changedValues';
import { FormDateField } from '@/shared/ui/form/FormDateField';
import { FormPickerField } from '@/shared/ui/form/FormPickerField';
import { SaveOrDelete } from '@/shared/ui/form/SaveOrDelete';
import { Sheet } from '@/shared/ui/Sheet';
import { useSheet } from '@/shared/ui/useSheet';
import { useToast } from '@/shared/ui/useToast';
import { useRemoveWithUndo } from '@/shared/undo/useRemoveWithUndo';
import { paymentFormSchema, paymentValues, type PaymentDraft } from '../model/paymentForm';
import { personOptions } from '../model/people';
import { useRevalidateOnChange } from '../model/useRevalidateOnChange';
import { useSuggestedAmount } from '../model/useSuggestedAmount';
import { usePeople } from '../model/useTripCosts';
import { HomeValue } from './HomeValue';
import { PriceFields } from './PriceFields';

interface PaymentSheetProps {
  trip: Trip;
  /** One to record, or one that was recorded. */
  payment: PaymentDraft | Settlement;
  onClose: () => void;
}

export function PaymentSheet({ trip, payment, onClose }: PaymentSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const { write } = useWorkspace();
  const toast = useToast();
  const removeWithUndo = useRemoveWithUndo();
  const form = useForm({
    defaultValues: paymentValues(payment, trip.homeCurrency, useToday()),
    resolver: zodResolver(paymentFormSchema),
  });
  const { isDirty } = form.formState;
  const person = { control: form.control, options: personOptions(usePeople(trip.id)) };
  const isRecorded = 'id' in payment;
  useRevalidateOnChange(form);
  useSuggestedAmount(form, isRecorded ? null : payment.amount);

  const save = form.handleSubmit((fields) => {
    if (isRecorded) {
      write.update(
        'settlement',
        payment,
        changedValues(payment, fields, KINDS.settlement.together)
      );
    } else {
      const tripId = trip.id;
      const id = write.create('settlement', { tripId, ...fields });
      toast('Payment recorded', { undo: () => write.remove('settlement', { tripId, id }) });
    }
    sheet.close();
  });

  function remove(settlement: Settlement): void {
    removeWithUndo('settlement', settlement, 'Payment deleted');
    sheet.close();
  }

  const footer = (
    <>
      <HomeValue />
      {isRecorded ? (
        <SaveOrDelete onSave={save} onDelete={() => remove(payment)} />
      ) : (
        <Button label="Record payment" onPress={save} />
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <Sheet control={sheet} title="Payment" dirty={isDirty} footer={footer}>
        <View className="flex-row gap-2">
          <FormPickerField {...person} name="fromId" label="From" className="flex-1" />
          <FormPickerField {...person} name="toId" label="To" className="flex-1" />
        </View>
        <PriceFields tripId={trip.id} onSubmit={() => save()} />
        <FormDateField
          control={form.control}
          name="date"
          label="Date"
          hint="This notes a payment made elsewhere. It is not spending."
        />
      </Sheet>
    </FormProvider>
  );
}
