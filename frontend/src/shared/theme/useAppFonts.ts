import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { loadTextFonts } from './loadTextFonts';

/** True once the fonts have loaded or failed: the app is still of use in the system's typeface. */
export function useAppFonts(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const loads = [loadTextFonts(), loadAsync(MaterialCommunityIcons.font)];
    void Promise.allSettled(loads).then(() => setIsSettled(true));
  }, []);
  return isSettled;
}
