export function readApiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('A phone build needs EXPO_PUBLIC_API_URL, the address of its server.');
  return url;
}
