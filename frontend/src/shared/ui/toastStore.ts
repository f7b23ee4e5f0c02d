import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import type { Action } from './action';

export interface Toast {
  message: string;
  action?: Action;
}

export interface ToastOptions {
  undo?: () => void;
  action?: Action;
}

interface ToastState {
  toast: Toast | null;
  /** The app and each open sheet has a host. The last one is on top, and shows the toast. */
  outletIds: string[];
  /** How far up the screen the add button reaches. */
  clearance: { height: number } | null;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  outletIds: [],
  clearance: null,
}));

export function openToast(message: string, { undo, action }: ToastOptions = {}): void {
  useToastStore.setState({
    toast: { message, action: undo ? { label: 'Undo', onPress: undo } : action },
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function closeToast(): void {
  useToastStore.setState({ toast: null });
}

export function registerToastOutlet(id: string): () => void {
  useToastStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, id] }));
  return () =>
    useToastStore.setState(({ outletIds }) => ({
      outletIds: outletIds.filter((other) => other !== id),
    }));
}

export function reserveToastClearance(height: number): () => void {
  const clearance = { height };
  useToastStore.setState({ clearance });
  // The next screen may have asked for room of its own by the time this one leaves.
  return () => {
    if (useToastStore.getState().clearance === clearance)
      useToastStore.setState({ clearance: null });
  };
}
