import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { type Location } from '../location';

const pointOf = ({ coords }: LocationObject) => ({ lat: coords.latitude, lng: coords.longitude });

export function createLocation(): Location {
  return {
    readPermission: async () => (await getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
    async readLastFix() {
      const last = await getLastKnownPositionAsync();
      return last && { point: pointOf(last), ageMs: Date.now() - last.timestamp };
    },
    async locate() {
      const options = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };
      return pointOf(await getCurrentPositionAsync(options));
    },
  };
}
