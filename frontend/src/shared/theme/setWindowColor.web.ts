/** Sets `theme-color`, which tints the browser's toolbar and the installed app's title bar. */
export function setWindowColor(color: string): void {
  document
    .querySelectorAll('meta[name="theme-color"]')
    .forEach((meta) => meta.setAttribute('content', color));
}
