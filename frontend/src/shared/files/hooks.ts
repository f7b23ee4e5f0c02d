import type { Attachment } from '@dayfarer/core/records';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/shared/services';
import { useIsOnline, type Workspace } from '@/shared/sync';
import type { FilesState } from './LocalFiles';
import { getFileStatus, type FileStatus } from './rules';
import { TripFiles } from './TripFiles';
import { getLocalPath, type Upload } from './UploadStore';

export const TripFilesContext = createContext<TripFiles | null>(null);

/** Uploads, downloads and clears away the workspace's files for as long as it is mounted. */
export function useRunningTripFiles(workspace: Workspace): TripFiles {
  const services = useServices();
  const files = useMemo(() => new TripFiles(workspace, services), [workspace, services]);
  useEffect(() => services.files.temporary.releaseAll(), [services]);
  useEffect(() => files.start(), [files]);
  return files;
}

export function useTripFiles(): TripFiles {
  const files = useContext(TripFilesContext);
  if (!files) throw new Error('useTripFiles needs a signed-in account above it.');
  return files;
}

function useFilesState<Selected>(select: (state: FilesState) => Selected): Selected {
  return useStore(useTripFiles().local.store, useShallow(select));
}

/** The file on this device. One that is missing is downloaded. */
export function useFileUri(attachment: Attachment | undefined): string | undefined {
  const files = useTripFiles();
  const uri = useFilesState(
    ({ localUris }) => attachment && localUris.get(getLocalPath(attachment))
  );
  useEffect(
    () => (attachment && !uri ? files.requestDownload(attachment) : undefined),
    [files, attachment, uri]
  );
  return uri;
}

export function useFileStatus(attachment: Attachment): FileStatus {
  const isOnline = useIsOnline();
  return useFilesState((state) => getFileStatus(attachment, state, isOnline));
}

/** The files that only this device holds, also those whose trip is gone. */
export function useUnsentFiles(): Upload[] {
  return useFilesState(({ uploads }) =>
    [...uploads.values()].filter(({ uploadState }) => uploadState !== 'uploaded')
  );
}
