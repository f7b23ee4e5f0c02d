export function readApiUrl(): string {
  return window.location.origin;
}
