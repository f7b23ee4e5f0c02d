import { openToast, type ToastOptions } from './toastStore';

/** `toast('Task deleted', { undo })`. A new toast replaces the one before it. */
export function useToast(): (message: string, options?: ToastOptions) => void {
  return openToast;
}
