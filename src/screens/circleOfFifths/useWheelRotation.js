import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../contexts/ServicesContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { getShortestTurnDeg, getTouchAngleDeg } from '../../lib/angles';
import { findTouchedCell, SECTOR_ANGLE_DEG } from './wheelGeometry';

/**
 * Keeps `sectorIndex` at the top of a wheel that is `size` points wide. A drag turns the wheel on the UI thread,
 * and calls `onSelectCell` once, on release. `withTiming` honors the system's reduced motion setting.
 */
export function useWheelRotation(sectorIndex, size, onSelectCell) {
  const { haptics } = useServices();
  const rotationDeg = useSharedValue(-sectorIndex * SECTOR_ANGLE_DEG);
  const touchAngleDeg = useSharedValue(0);

  const selectCell = useStableCallback((cell) => {
    haptics.triggerImpact();
    onSelectCell(cell);
  });

  useEffect(() => {
    const currentDeg = rotationDeg.get();
    rotationDeg.set(withTiming(currentDeg + getShortestTurnDeg(currentDeg, -sectorIndex * SECTOR_ANGLE_DEG)));
  }, [sectorIndex, rotationDeg]);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('wheel-drag')
      .maxPointers(1)
      .onBegin((event) => touchAngleDeg.set(getTouchAngleDeg(event, size)))
      .onUpdate((event) => {
        const angleDeg = getTouchAngleDeg(event, size);
        rotationDeg.set(rotationDeg.get() + getShortestTurnDeg(touchAngleDeg.get(), angleDeg));
        touchAngleDeg.set(angleDeg);
      })
      .onEnd(() => {
        const nearestIndex = Math.round(-rotationDeg.get() / SECTOR_ANGLE_DEG);
        rotationDeg.set(withTiming(-nearestIndex * SECTOR_ANGLE_DEG));
        scheduleOnRN(selectCell, { sectorIndex: nearestIndex });
      });
    const tap = Gesture.Tap()
      .withTestId('wheel-tap')
      .runOnJS(true)
      .onEnd((event, isSuccessful) => {
        const cell = findTouchedCell(event, size, rotationDeg.get());
        if (isSuccessful && cell) selectCell(cell);
      });
    return Gesture.Race(drag, tap);
  }, [size, rotationDeg, touchAngleDeg, selectCell]);

  return { rotationDeg, gesture };
}
