// A route's parameters travel in links, so a function has to reach the Paywall beside them.
let interrupted: (() => void) | undefined;

export function setInterruptedAction(action: (() => void) | undefined): void {
  interrupted = action;
}

/** What the user was doing when the Paywall opened. It is handed out once. */
export function takeInterruptedAction(): (() => void) | undefined {
  const action = interrupted;
  interrupted = undefined;
  return action;
}
