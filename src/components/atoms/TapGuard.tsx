import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const TAP_GUARD_MS = 300;

/**
 * Ignores touches briefly after mounting and after each change of `contentKey`, so that the second
 * half of a double tap does not act on the content that the first half revealed.
 */
export function TapGuard({ contentKey = 0, style, ...props }: ViewProps & { contentKey?: number }) {
  const [unblockedKey, setUnblockedKey] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setUnblockedKey(contentKey), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return <View {...props} style={[style, unblockedKey !== contentKey && styles.blocked]} />;
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });
