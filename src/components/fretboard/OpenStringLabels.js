import { Rect } from 'react-native-svg';

import { useColors } from '../../hooks/useColors';
import { getStringIndex, STRING_NUMBERS } from '../../lib/guitar/strings';
import SvgLabel from '../SvgLabel';
import { FRET_NUMBER_HEIGHT, OPEN_COLUMN_WIDTH } from './geometry';

const NUT_WIDTH = 3;

/** The nut and the name of each open string, with × beside a muted one. */
export default function OpenStringLabels({ geometry, stringNames, mutedStrings }) {
  const colors = useColors();
  const { leftHanded, neckHeight, getCellX, getStringY } = geometry;
  return (
    <>
      <Rect
        x={leftHanded ? 0 : OPEN_COLUMN_WIDTH - NUT_WIDTH}
        width={NUT_WIDTH}
        height={neckHeight}
        fill={colors.secondary}
      />
      {STRING_NUMBERS.map((string) => (
        <SvgLabel key={string} x={getCellX(0)} y={getStringY(string)} size="lg" fill={colors.muted}>
          {stringNames[getStringIndex(string)] + (mutedStrings.includes(string) ? ' ×' : '')}
        </SvgLabel>
      ))}
      <SvgLabel x={getCellX(0)} y={neckHeight + FRET_NUMBER_HEIGHT / 2} size="sm" fill={colors.muted}>
        Open
      </SvgLabel>
    </>
  );
}
