import { setBackgroundColorAsync } from 'expo-system-ui';

/** Sets the background colour of the native root view. */
export function setWindowColor(color: string): void {
  void setBackgroundColorAsync(color);
}
