import { Linking, Platform } from 'react-native';
import { useToast } from '@/shared/ui/useToast';
import { directionsLink, type MapsApp, type DirectionsTarget } from './directionsLink';

/** Hands a place to the device's own maps app. */
export function useDirections(): (place: DirectionsTarget) => void {
  const toast = useToast();
  return (place) =>
    void Linking.openURL(directionsLink(mapsApp(), place)).catch(() =>
      toast('This device has no maps app to open.')
    );
}

function mapsApp(): MapsApp {
  // eslint-disable-next-line no-restricted-globals -- guarded by Platform.OS
  const system = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
  if (/android/i.test(system)) return 'android';
  return /^ios$|Mac OS/.test(system) ? 'apple' : 'browser';
}
