import { use, useLayoutEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';
import { classes } from './classes';
import { Deferred } from './Deferred';
import type { OverlayProps } from './overlayProps';
import { ScreenVisibilityContext } from './screenVisibility';

/** A modal `<dialog>`: the browser stacks it, keeps the focus inside and gives it back afterwards. */
export function Overlay({ label, role, onRequestClose, children }: OverlayProps): ReactNode {
  const isScreenVisible = use(ScreenVisibilityContext);
  const opener = isScreenVisible && <DialogOpener />;

  function requestClose(event: SyntheticEvent): void {
    event.preventDefault();
    event.stopPropagation();
    onRequestClose();
  }

  return createPortal(
    <dialog
      role={role}
      aria-label={label}
      tabIndex={-1}
      className={classes(
        'fixed inset-0 m-0 h-full max-h-none w-full max-w-none overflow-clip border-0 bg-transparent p-0',
        isScreenVisible && 'block'
      )}
      // In the capture phase, because a text input keeps its keys to itself.
      onKeyDownCapture={(event) => {
        const isOwn = event.currentTarget.contains(event.target as Node);
        if (isOwn && event.key === 'Escape' && !event.nativeEvent.isComposing) requestClose(event);
      }}
      onCancel={requestClose}
      // A browser may close a dialog without asking, but it is open for as long as it is mounted.
      onClose={({ currentTarget: dialog }) => {
        if (dialog.dataset.mounted && !dialog.open) dialog.showModal();
      }}
    >
      {/* `showModal` restyles the whole page, so a sheet calls it when it mounts its body. */}
      {role === 'dialog' ? <Deferred>{opener}</Deferred> : opener}
      {children}
    </dialog>,
    document.body
  );
}

/** The first child's effect runs first, so the dialog is open by the time a field takes the focus. */
function DialogOpener(): ReactNode {
  const marker = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const dialog = marker.current?.closest('dialog');
    if (!dialog) return;
    dialog.dataset.mounted = 'true';
    dialog.showModal();
    dialog.focus();
    return () => {
      delete dialog.dataset.mounted;
      dialog.close();
    };
  }, []);

  return <div ref={marker} hidden />;
}
