export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
