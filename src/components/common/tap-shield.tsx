import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 500;

/** Swallows the second half of a double tap, which would land on a screen not yet read. */
export function TapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? (
    <View collapsable={false} onStartShouldSetResponder={() => true} className="absolute inset-0" />
  ) : null;
}
