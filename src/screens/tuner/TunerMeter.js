import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import AppText from '../../components/AppText';
import { createCardStyle } from '../../components/Card';
import Icon from '../../components/Icon';
import InlineGroup from '../../components/InlineGroup';
import { getTintColor } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useObservedField } from '../../hooks/useObservedField';
import { useStyles } from '../../hooks/useStyles';
import { describeMeasurement } from '../../lib/tuner/tuningAdvice';
import CentsGauge from './CentsGauge';

const ACCURACY_COLORS = { inTune: 'success', near: 'warning', far: 'error' };
const INSTRUCTION_ICONS = { 'In tune': 'checkmark-circle', 'Tune up': 'arrow-up', 'Tune down': 'arrow-down' };
// The height of everything below the gauge, and the gauge's approximate ratio of width to height.
const TEXT_HEIGHT = 180;
const GAUGE_ASPECT_RATIO = 3;
const MIN_GAUGE_WIDTH = 150;
// Speech reaches the microphone, so only advice that lasts is announced.
const ANNOUNCEMENT_DELAY_MS = 600;

/** The note, needle and advice. It is the only component that renders on every reading. */
export default function TunerMeter({ session, idleText }) {
  const styles = useStyles(createStyles);
  const settings = useSettings();
  const measurement = useObservedField(session, 'measurement');
  const [{ width, height }, handleLayout] = useMeasuredSize({ width: 300, height: 280 });
  const advice = measurement && describeMeasurement(measurement, settings);
  const isInTune = advice?.accuracy === 'inTune';
  const color = advice ? ACCURACY_COLORS[advice.accuracy] : 'muted';
  const instructionColor = isInTune ? 'onFill' : 'text';
  const gaugeHeight = height - TEXT_HEIGHT;
  const gaugeWidth = Math.max(MIN_GAUGE_WIDTH, Math.min(width - SPACE.md, gaugeHeight * GAUGE_ASPECT_RATIO));
  const announcement = advice && `${advice.noteName}${advice.octave}, ${advice.instruction}`;

  useEffect(() => {
    if (announcement === null) return undefined;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(announcement),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [announcement]);

  return (
    <View
      accessible
      role="img"
      aria-label={`Tuner: ${advice ? `${announcement}, ${advice.deviationText}` : idleText}`}
      onLayout={handleLayout}
      style={[styles.card, isInTune && styles.inTuneCard]}
    >
      <View style={styles.reading}>
        <CentsGauge
          width={gaugeWidth}
          maxHeight={gaugeHeight}
          cents={measurement?.cents ?? 0}
          color={color}
        />
        <View style={styles.note}>
          <AppText variant="tunerNote" color={color} allowFontScaling={false}>
            {advice?.noteName ?? '–'}
          </AppText>
          {advice && (
            <AppText variant="figure" color={color}>
              {advice.octave}
            </AppText>
          )}
        </View>
        <InlineGroup style={[styles.instruction, isInTune && styles.inTuneInstruction]}>
          {advice && <Icon name={INSTRUCTION_ICONS[advice.instruction]} color={instructionColor} />}
          <AppText variant="sheetTitle" color={instructionColor}>
            {advice?.instruction ?? idleText}
          </AppText>
        </InlineGroup>
      </View>
      <InlineGroup style={styles.figures}>
        <AppText variant="chip" color="secondary" style={styles.figure}>
          {advice?.deviationText}
        </AppText>
        <AppText variant="chip" color="secondary" style={styles.figure}>
          {advice?.frequencyText}
        </AppText>
      </InlineGroup>
    </View>
  );
}

const createStyles = (colors) => ({
  card: { ...createCardStyle(colors, RADIUS.card), flex: 1 },
  reading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  inTuneCard: { borderColor: colors.success, backgroundColor: getTintColor(colors.success) },
  note: { flexDirection: 'row', alignItems: 'baseline' },
  instruction: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS.round },
  inTuneInstruction: { backgroundColor: colors.success },
  figures: {
    minHeight: 36,
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
  },
  figure: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
