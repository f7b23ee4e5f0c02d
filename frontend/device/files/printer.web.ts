import type { Printer } from '../../src/shared/services';

const FRAME_ID = 'print-frame';

/** On the web expo-print ignores `html` and prints the app, so this prints a script-free iframe. */
export const printer: Printer = {
  async printHtml(html) {
    // `print()` does not block in mobile browsers, so a frame is only removed by the next call.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: FRAME_ID, srcdoc: html, inert: true });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });

    // Browsers name a saved PDF after the top-level document's title.
    const appTitle = document.title;
    document.title = frame.contentDocument?.title ?? appTitle;
    frame.contentWindow?.print();
    document.title = appTitle;
  },
};
