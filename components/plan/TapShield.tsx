import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_MS } from '@/lib/theme';

function Shield(): ReactElement | null {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up ? <View style={styles.shield} onStartShouldSetResponder={() => true} /> : null;
}

/** Covers its parent for a moment when the screen comes on show, and so takes the second half of a double tap. */
export function TapShield(): ReactElement | null {
  return useIsFocused() ? <Shield /> : null;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', inset: 0, zIndex: 2 } });
