import type { CalendarImport } from '@dayfarer/core/api';
import { useMemo, useState } from 'react';
import {
  buildEntries,
  getEndpointKey,
  isSelectedByDefault,
  type ImportEntry,
  type ItemEntry,
  type ZoneOverrides,
} from './entries';
import type { ImportContext } from './importContext';
import { buildPreviewRows, type PreviewRow } from './previewRows';
import type { Endpoint } from './timeZones';

export interface Preview {
  entries: ImportEntry[];
  rows: PreviewRow[];
  selectableEntries: ImportEntry[];
  selectedEntries: ReadonlySet<ImportEntry>;
  setSelected(entries: readonly ImportEntry[], isSelected: boolean): void;
  setZone(entry: ItemEntry, endpoint: Endpoint, tz: string): void;
  setAllZones(tz: string): void;
}

export function usePreview(calendar: CalendarImport, context: ImportContext): Preview {
  const [overrides, setOverrides] = useState<ZoneOverrides>({ byEndpoint: {} });
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const entries = useMemo(
    () => buildEntries(calendar, context, overrides),
    [calendar, context, overrides]
  );
  const rows = useMemo(() => buildPreviewRows(entries), [entries]);
  const selectableEntries = entries.filter(({ status }) => status !== 'duplicate');

  return {
    entries,
    rows,
    selectableEntries,
    selectedEntries: new Set(
      selectableEntries.filter((entry) => selectionById[entry.id] ?? isSelectedByDefault(entry))
    ),
    setSelected(changedEntries, isSelected) {
      const changes = Object.fromEntries(changedEntries.map(({ id }) => [id, isSelected]));
      setSelectionById((current) => ({ ...current, ...changes }));
    },
    setZone({ fields }, endpoint, tz) {
      const byEndpoint = { ...overrides.byEndpoint, [getEndpointKey(fields, endpoint)]: tz };
      setOverrides({ ...overrides, byEndpoint });
    },
    setAllZones: (tz) => setOverrides({ byEndpoint: {}, defaultTz: tz }),
  };
}
