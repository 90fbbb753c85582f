import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useObservedField } from '../hooks/useObservedField';
import { useWakeLock } from '../hooks/useWakeLock';
import { useWindowLayout } from '../hooks/useWindowLayout';
import MetronomeBar from '../screens/metronome/MetronomeBar';

/**
 * Shows the running metronome's control on every other screen. The control takes its own space, so it covers
 * nothing: below the screens in portrait, and beside them in landscape, where height is scarce.
 */
export default function MetronomeDock({ navigationRef, children }) {
  const { isLandscape } = useWindowLayout();
  const status = useObservedField(useServices().metronome, 'status');
  const [isMetronomeScreen, setIsMetronomeScreen] = useState(false);

  useWakeLock(status === 'playing');
  useEffect(
    () =>
      navigationRef.addListener('state', () =>
        setIsMetronomeScreen(navigationRef.getCurrentRoute()?.name === 'Metronome'),
      ),
    [navigationRef],
  );

  return (
    <View style={[styles.fill, isLandscape && styles.columns]}>
      <View style={styles.fill}>{children}</View>
      {status !== 'stopped' && !isMetronomeScreen && (
        <MetronomeBar onOpen={() => navigationRef.navigate('Metronome')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
});
