import { View } from 'react-native';

import AppText from '../../components/AppText';
import { createCardStyle } from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { getTintColor } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useObservedField } from '../../hooks/useObservedField';
import { useStyles } from '../../hooks/useStyles';
import { getStringNumber } from '../../lib/guitar/strings';
import { formatTunerPitch } from '../../lib/tuner/tuningAdvice';

function StringTarget({ string, pitchName, isCurrent, isLocked, isTuned, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      label={`Lock string ${string}, ${pitchName}${isTuned ? ', tuned' : ''}`}
      aria-checked={isLocked}
      onPress={onPress}
      style={[styles.target, isTuned && styles.tuned, isCurrent && styles.current, isLocked && styles.locked]}
    >
      <AppText variant="control" color={isLocked ? 'onFill' : 'text'}>
        {pitchName}
      </AppText>
      <View style={styles.status}>
        {isLocked ? (
          <Icon name="lock-closed" size="sm" color="onFill" />
        ) : (
          <AppText variant="caption" color="secondary">
            {string}
          </AppText>
        )}
        {isTuned && <Icon name="checkmark-circle" size="sm" color={isLocked ? 'onFill' : 'success'} />}
      </View>
    </Touchable>
  );
}

function getLockHint(lockedStringIndex) {
  return lockedStringIndex === null
    ? 'Finds the nearest string. Tap one to lock it.'
    : `Locked to string ${getStringNumber(lockedStringIndex)}. Tap it again to unlock.`;
}

/** The six targets of guided mode, low string first. */
export default function StringTargets({ session, lockedStringIndex, onLockChange }) {
  const styles = useStyles(createStyles);
  const settings = useSettings();
  const measuredStringIndex = useObservedField(session, 'stringIndex');
  const tunedStringIndexes = useObservedField(session, 'tunedStringIndexes');
  const areAllTuned = tunedStringIndexes.length === settings.tuningPitches.length;
  return (
    <View style={styles.container}>
      <View style={[styles.row, settings.leftHanded && styles.mirrored]}>
        {settings.tuningPitches.map((pitch, stringIndex) => (
          <StringTarget
            key={stringIndex}
            string={getStringNumber(stringIndex)}
            pitchName={formatTunerPitch(pitch, settings)}
            isCurrent={stringIndex === (lockedStringIndex ?? measuredStringIndex)}
            isLocked={stringIndex === lockedStringIndex}
            isTuned={tunedStringIndexes.includes(stringIndex)}
            onPress={() => onLockChange(stringIndex === lockedStringIndex ? null : stringIndex)}
          />
        ))}
      </View>
      <AppText variant="caption" color={areAllTuned ? 'success' : 'muted'} isCentered aria-live="polite">
        {areAllTuned ? 'All six strings are tuned.' : getLockHint(lockedStringIndex)}
      </AppText>
    </View>
  );
}

const createStyles = (colors) => ({
  container: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: 3 },
  mirrored: { flexDirection: 'row-reverse' },
  target: { ...createCardStyle(colors, RADIUS.row), flex: 1, minHeight: 52, alignItems: 'center' },
  status: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: 2 },
  tuned: { borderColor: colors.success },
  current: { borderWidth: 2, borderColor: colors.accent, backgroundColor: getTintColor(colors.accent) },
  locked: { backgroundColor: colors.accent },
});
