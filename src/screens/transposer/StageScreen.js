import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import NumberStepper from '../../components/NumberStepper';
import ScreenFrame from '../../components/ScreenFrame';
import { SPACE } from '../../constants/layout';
import { SCROLL_SPEED, SHEET_LINE_HEIGHT_EM, STAGE_FONT_SIZE } from '../../constants/songs';
import { useStyles } from '../../hooks/useStyles';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { describeArrangement } from '../../lib/songs/descriptions';
import ChordShapesButton from './ChordShapesButton';
import SheetView from './SheetView';
import { useArrangedDraft } from './useArrangedDraft';
import { useAutoScroll } from './useAutoScroll';
import { useOpenSong } from './useOpenSong';

/** The transposer's result on the full screen, to play from. */
export default function StageScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  const { draft, display, updateDisplay, arrangement, chordSymbols } = useArrangedDraft();
  const openSong = useOpenSong(draft);
  const rowsPerSec = SCROLL_SPEED.rowsPerSec * SCROLL_SPEED.growthFactor ** (display.scrollSpeed - 1);
  const { isScrolling, toggleScrolling, scrollProps } = useAutoScroll(
    rowsPerSec * display.stageFontSize * SHEET_LINE_HEIGHT_EM,
  );
  useWakeLock();

  return (
    <ScreenFrame style={[{ marginTop: insets.top }, isLandscape && styles.columns]}>
      <StatusBar hidden />
      <View style={styles.fill}>
        <InlineGroup style={styles.titleRow}>
          <IconButton icon="close" color="secondary" label="Close Stage view" onPress={navigation.goBack} />
          <View style={styles.fill}>
            {openSong && (
              <AppText variant="cardTitle" role="heading" isCentered numberOfLines={1}>
                {openSong.title}
              </AppText>
            )}
            <AppText variant="chip" color="secondary" isCentered>
              {describeArrangement(arrangement)}
            </AppText>
          </View>
          <ChordShapesButton symbols={chordSymbols} capoFret={arrangement.capoFret} />
        </InlineGroup>
        <SheetView lines={arrangement.lines} fontSize={display.stageFontSize} {...scrollProps} />
      </View>
      <View style={[styles.controls, !isLandscape && styles.columns]}>
        <NumberStepper
          label="text size"
          unit="size"
          min={STAGE_FONT_SIZE.min}
          max={STAGE_FONT_SIZE.max}
          step={STAGE_FONT_SIZE.step}
          value={display.stageFontSize}
          onChange={(stageFontSize) => updateDisplay({ stageFontSize })}
        />
        <IconButton
          icon={isScrolling ? 'pause' : 'play'}
          color="onFill"
          label={isScrolling ? 'Pause auto-scroll' : 'Start auto-scroll'}
          onPress={toggleScrolling}
          style={styles.scrollButton}
        />
        <NumberStepper
          label="scroll speed"
          unit="speed"
          min={SCROLL_SPEED.min}
          max={SCROLL_SPEED.max}
          value={display.scrollSpeed}
          onChange={(scrollSpeed) => updateDisplay({ scrollSpeed })}
        />
      </View>
    </ScreenFrame>
  );
}

const createStyles = (colors) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  titleRow: { gap: 0, padding: SPACE.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  controls: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.card,
  },
  scrollButton: { width: 56, height: 56, backgroundColor: colors.accent },
});
