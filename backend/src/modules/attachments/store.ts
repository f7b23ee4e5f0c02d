export interface AttachmentStore {
  /** The size of all the files that a trip holds on the server. */
  storedBytes(tripId: string): Promise<number>;
}
