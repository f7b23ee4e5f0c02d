import type { Trip } from '@dayfarer/core/records';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/shared/services';
import { usePlans } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { ListRow } from '@/shared/ui/ListRow';
import { Switch } from '@/shared/ui/Switch';
import { listSections, type SectionName } from '../model/document/tripDocument';
import { collectTripRecords } from '../model/tripRecords';
import { useDocumentExport, type DocumentOutput } from '../model/useExports';

/** A printed plan is often shared, so expenses and the journal are opt-in. */
const DEFAULT_SECTIONS: SectionName[] = ['itinerary'];

export function PrintOptions({ trip }: { trip: Trip }): ReactNode {
  const canRenderPdf = useServices().files.printer.renderPdf !== undefined;
  const sections = usePlans((plans) => listSections(collectTripRecords(plans, trip)));
  const [selectedNames, setSelectedNames] = useState(DEFAULT_SECTIONS);
  const mutation = useDocumentExport(trip, selectedNames);
  const isSelectionEmpty = !sections.some(({ name }) => selectedNames.includes(name));

  function setSelected(name: SectionName, isSelected: boolean): void {
    const otherNames = selectedNames.filter((otherName) => otherName !== name);
    setSelectedNames(isSelected ? [...otherNames, name] : otherNames);
  }

  function startExport(output: DocumentOutput): void {
    if (!mutation.isPending) mutation.mutate(output);
  }

  return (
    <View className="gap-3">
      <Card divided>
        {sections.map(({ name, label }) => (
          <ListRow
            key={name}
            title={label}
            endControl={
              <Switch
                label={label}
                value={selectedNames.includes(name)}
                onChange={(isSelected) => setSelected(name, isSelected)}
              />
            }
          />
        ))}
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={canRenderPdf ? 'Print' : 'Print or save as PDF'}
          variant={canRenderPdf ? 'outlined' : 'filled'}
          icon="printer-outline"
          className="grow"
          disabled={isSelectionEmpty}
          loading={mutation.isPending && mutation.variables === 'print'}
          onPress={() => startExport('print')}
        />
        {canRenderPdf && (
          <Button
            label="Share PDF"
            icon="file-pdf-box"
            className="grow"
            disabled={isSelectionEmpty}
            loading={mutation.isPending && mutation.variables === 'pdf'}
            onPress={() => startExport('pdf')}
          />
        )}
      </View>
      {mutation.isError && (
        <ErrorBanner error={mutation.error} onRetry={() => startExport(mutation.variables)} />
      )}
    </View>
  );
}
