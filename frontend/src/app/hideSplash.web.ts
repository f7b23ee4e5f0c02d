/** Removes the splash element of `public/index.html`. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}
