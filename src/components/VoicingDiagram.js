import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { STRING_COUNT } from '../constants/limits';
import { useSettings } from '../contexts/SettingsContext';
import { useColors } from '../hooks/useColors';
import { createRange } from '../lib/collections';
import { findBarres, getBaseFret } from '../lib/guitar/fingering';
import { getFrettedRange, MUTED_FRETS } from '../lib/guitar/strings';
import { describeVoicing, spellStringNotes } from '../lib/guitar/voicingText';
import SvgLabel from './SvgLabel';

// Dimensions in viewBox units.
const VIEW_WIDTH = 180;
const VIEW_HEIGHT = 174;
const STRING_SPACING = 22;
const GRID_WIDTH = STRING_SPACING * (STRING_COUNT - 1);
const GRID_LEFT = (VIEW_WIDTH - GRID_WIDTH) / 2;
const GRID_TOP = 20;
const GRID_HEIGHT = 135;
const DOT_RADIUS = 9.5;
const MIN_ROW_COUNT = 5;

/** Width divided by height. */
export const DIAGRAM_ASPECT_RATIO = VIEW_WIDTH / VIEW_HEIGHT;

/**
 * An upright chord diagram. `name` starts its spoken description. `chordToneNames` spells the notes below the
 * strings; other notes follow the enharmonic setting. `tuningPitches` defaults to the current tuning.
 */
function VoicingDiagram({ name, frets, fingers = MUTED_FRETS, chordToneNames = [], tuningPitches, width }) {
  const colors = useColors();
  const settings = useSettings();
  const noteNames = spellStringNotes(
    frets,
    tuningPitches ?? settings.tuningPitches,
    chordToneNames,
    settings.enharmonicDefault,
  );
  const baseFret = getBaseFret(frets);
  const rowCount = Math.max(MIN_ROW_COUNT, getFrettedRange(frets).endFret - baseFret + 1);
  const rowHeight = GRID_HEIGHT / rowCount;
  const getX = (stringIndex) =>
    GRID_LEFT + STRING_SPACING * (settings.leftHanded ? STRING_COUNT - 1 - stringIndex : stringIndex);
  const getY = (fret) => GRID_TOP + rowHeight * (fret - baseFret + 0.5);
  const gridPath = [
    ...createRange(0, rowCount).map((row) => `M${GRID_LEFT} ${GRID_TOP + row * rowHeight}h${GRID_WIDTH}`),
    ...frets.map((_, stringIndex) => `M${getX(stringIndex)} ${GRID_TOP}v${GRID_HEIGHT}`),
  ].join('');

  return (
    <View accessible role="img" aria-label={`${name}: ${describeVoicing({ frets, fingers })}`}>
      <Svg width={width} height={width / DIAGRAM_ASPECT_RATIO} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Path d={gridPath} stroke={colors.muted} strokeWidth={1} />
        {baseFret === 1 ? (
          <Rect x={GRID_LEFT - 0.5} y={GRID_TOP - 3} width={GRID_WIDTH + 1} height={4} fill={colors.text} />
        ) : (
          <SvgLabel
            x={settings.leftHanded ? VIEW_WIDTH - 12 : 12}
            y={getY(baseFret)}
            size={baseFret > 9 ? 'sm' : 'md'}
            fill={colors.text}
          >{`${baseFret}fr`}</SvgLabel>
        )}
        {findBarres({ frets, fingers }).map(({ finger, fret, firstStringIndex, lastStringIndex }) => (
          <Path
            key={finger}
            d={`M${getX(firstStringIndex)} ${getY(fret)}H${getX(lastStringIndex)}`}
            stroke={colors.accent}
            strokeWidth={2 * DOT_RADIUS}
          />
        ))}
        {frets.map((fret, stringIndex) => {
          const x = getX(stringIndex);
          if (fret === null)
            return (
              <Path
                key={stringIndex}
                d={`M${x - 4} 4l8 8m0 -8l-8 8`}
                stroke={colors.muted}
                strokeWidth={1.5}
              />
            );
          return (
            <Fragment key={stringIndex}>
              {fret === 0 ? (
                <Circle cx={x} cy={8} r={4.5} stroke={colors.text} strokeWidth={1.5} fill="none" />
              ) : (
                <Circle cx={x} cy={getY(fret)} r={DOT_RADIUS} fill={colors.accent} />
              )}
              {fret > 0 && fingers[stringIndex] && (
                <SvgLabel x={x} y={getY(fret)} fill={colors.onFill}>
                  {fingers[stringIndex]}
                </SvgLabel>
              )}
              <SvgLabel
                x={x}
                y={VIEW_HEIGHT - 8}
                size={noteNames[stringIndex].length > 2 ? 'xs' : 'md'}
                fill={colors.secondary}
              >
                {noteNames[stringIndex]}
              </SvgLabel>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

export default memo(VoicingDiagram);
