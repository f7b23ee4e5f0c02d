import {
  CALENDAR_MIME,
  CALENDAR_TOO_LARGE,
  calendarImportSchema,
  type CalendarImport,
} from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiError } from '@/shared/api';
import { useServices, type PickedFile } from '@/shared/services';
import { useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';
import { mergeCalendars } from './mergeCalendars';
import { listTimeZones, type ZoneContext } from './timeZones';

export type UploadState =
  | { status: 'idle' }
  | { status: 'pending'; cancel: () => void }
  | { status: 'error'; error: unknown; retry: () => void }
  | { status: 'success'; fileNames: string; calendar: CalendarImport };

interface Upload {
  files: PickedFile[];
  abortController: AbortController;
}

const UPLOAD_TIMEOUT_MS = 120_000;

/** Picks calendar files, uploads them for parsing, and merges the results. */
export function useCalendarFiles(context: ZoneContext): {
  state: UploadState;
  pickFiles: () => Promise<void>;
} {
  const { api } = useWorkspace();
  const { picker, temporary } = useServices().files;
  const toast = useToast();
  const [upload, setUpload] = useState<Upload | null>(null);

  useEffect(() => {
    if (!upload) return;
    return () => {
      upload.abortController.abort();
      for (const { uri } of upload.files) temporary.release(uri);
    };
  }, [upload, temporary]);

  async function parseFile({ uri }: PickedFile, signal: AbortSignal): Promise<CalendarImport> {
    const { sizeBytes } = await temporary.inspect(uri);
    if (sizeBytes > LIMITS.calendarBytes) {
      const error = { code: 'too_large', message: CALENDAR_TOO_LARGE };
      throw new ApiError({ status: 413, body: { error } });
    }
    const [tz, ...otherZones] = listTimeZones(context);
    const { startDate, endDate } = context.trip;
    return api.fetch(calendarImportSchema, {
      method: 'POST',
      url: '/calendar-imports',
      params: { tz, otherZones: otherZones.join(','), startDate, endDate },
      headers: { 'Content-Type': CALENDAR_MIME },
      data: await temporary.readBytes(uri),
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
    });
  }

  const mutation = useMutation({
    mutationFn: async ({ files, abortController }: Upload) =>
      mergeCalendars(
        await Promise.all(files.map((file) => parseFile(file, abortController.signal)))
      ),
  });

  async function pickFiles(): Promise<void> {
    try {
      const files = await picker.pick('calendars');
      if (files === 'denied' || files.length === 0) return;
      const nextUpload = { files, abortController: new AbortController() };
      setUpload(nextUpload);
      mutation.mutate(nextUpload);
    } catch {
      toast('The file could not be opened. Try again.');
    }
  }

  function cancelUpload(): void {
    mutation.reset();
    setUpload(null);
  }

  function getState(): UploadState {
    switch (mutation.status) {
      case 'idle':
        return { status: 'idle' };
      case 'pending':
        return { status: 'pending', cancel: cancelUpload };
      case 'error':
        return {
          status: 'error',
          error: mutation.error,
          retry: () => mutation.mutate(mutation.variables),
        };
      case 'success': {
        const fileNames = mutation.variables.files.map(({ name }) => name).join(', ');
        return { status: 'success', fileNames, calendar: mutation.data };
      }
    }
  }

  return { state: getState(), pickFiles };
}
