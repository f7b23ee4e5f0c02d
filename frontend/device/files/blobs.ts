export async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
