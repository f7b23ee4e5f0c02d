import type { BrowserContext, ConsoleMessage } from '@playwright/test';

// The browser itself logs each call that meets no network or a refusal, which the app cannot stop.
const FAILED_CALL = /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/;

/** Collects what no test may cause: console errors and warnings, crashes, calls to other hosts. */
export function createWatchdog(serverUrl: string) {
  const problems: string[] = [];
  const allowed: RegExp[] = [/Service Worker registration blocked by Playwright/];

  function noteMessage(message: ConsoleMessage) {
    if (!['error', 'warning'].includes(message.type())) return;
    const [text, { url }] = [message.text(), message.location()];
    const isMissingAsset = url.startsWith(`${serverUrl}/app/`) && text.includes('status of 4');
    if (isMissingAsset || !FAILED_CALL.test(text)) problems.push(`Console: ${text} (${url})`);
  }

  function noteCall(url: string) {
    if (/^(http|ws)/.test(url) && new URL(url).host !== new URL(serverUrl).host) {
      problems.push(`Call to another host: ${url}`);
    }
  }

  return {
    watch(context: BrowserContext) {
      context.on('console', noteMessage);
      context.on('weberror', (event) => problems.push(`Uncaught: ${event.error().stack}`));
      context.on('request', (request) => noteCall(request.url()));
    },
    /** For a test that causes a fault on purpose. */
    allow: (pattern: RegExp) => void allowed.push(pattern),
    problems: () => problems.filter((problem) => !allowed.some((pattern) => pattern.test(problem))),
  };
}
