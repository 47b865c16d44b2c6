import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const TAP_GUARD_MS = 300;

/**
 * Ignores touches briefly after mounting, so that the second half of a double tap does not land on
 * the content that the first half revealed. Give it a `key` to arm it again.
 */
export function TapGuard({ style, ...props }: ViewProps) {
  const [isArmed, setIsArmed] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View {...props} style={[style, isArmed && styles.armed]} />;
}

const styles = StyleSheet.create({ armed: { pointerEvents: 'none' } });
