import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { type Linking } from '../linking';

const APPLE_MODES = { car: 'd', transit: 'r', walk: 'w' };

const digitsOf = (number: string) => number.replace(/[^\d+]/g, '');

// A parenthesis would end the label of a `geo:` link.
const labelOf = (name: string) =>
  encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');

// The iOS simulator resolves with false where a phone rejects.
const opened = (attempt: Promise<unknown>) =>
  attempt.then(
    (result) => result !== false,
    () => false
  );

export function createLinking(): Linking {
  return {
    async call(number) {
      const url = `tel:${digitsOf(number)}`;
      // Never ask first: since Android 11, `canOpenURL` denies apps that would open.
      if (await opened(openURL(url))) return true;
      // iOS also rejects when the user declines its call prompt.
      return Platform.OS === 'ios' && opened(canOpenURL(url));
    },
    text: (number) => opened(openURL(`sms:${digitsOf(number)}`)),
    openMaps({ lat, lng, name }, mode) {
      const url =
        Platform.OS === 'ios'
          ? `maps://?daddr=${lat},${lng}&dirflg=${APPLE_MODES[mode]}`
          : `geo:${lat},${lng}?q=${lat},${lng}(${labelOf(name)})`;
      return opened(openURL(url));
    },
    openSettings: () => opened(openSettings()),
  };
}
