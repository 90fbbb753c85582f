import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../../hooks/useColors';
import { createRange } from '../../lib/collections';
import { STRING_NUMBERS } from '../../lib/guitar/strings';
import SvgLabel from '../SvgLabel';
import { FRET_NUMBER_HEIGHT, MARKED_FRETS } from './geometry';

/** The fret wires, inlays, strings and fret numbers. */
function NeckBackground({ geometry }) {
  const colors = useColors();
  const { fretCount, neckWidth, neckHeight, getWireX, getCellX, getStringY } = geometry;
  const frets = createRange(1, fretCount);
  const inlays = MARKED_FRETS.filter((fret) => fret <= fretCount).flatMap((fret) =>
    (fret % 12 === 0 ? [2.5, 4.5] : [3.5]).map((string) => ({ cx: getCellX(fret), cy: getStringY(string) })),
  );
  return (
    <>
      <Rect width={neckWidth} height={neckHeight} fill={colors.card} />
      <Path
        d={frets.map((fret) => `M${getWireX(fret)} 0v${neckHeight}`).join('')}
        stroke={colors.fretWire}
        strokeWidth={2}
      />
      {inlays.map((center, index) => (
        <Circle key={index} {...center} r={5} fill={colors.fretWire} />
      ))}
      {STRING_NUMBERS.map((string) => (
        <Path
          key={string}
          d={`M0 ${getStringY(string)}h${neckWidth}`}
          stroke={colors.muted}
          strokeWidth={0.6 + 0.25 * string}
        />
      ))}
      {frets.map((fret) => (
        <SvgLabel
          key={fret}
          x={getCellX(fret)}
          y={neckHeight + FRET_NUMBER_HEIGHT / 2}
          fill={MARKED_FRETS.includes(fret) ? colors.text : colors.muted}
        >
          {fret}
        </SvgLabel>
      ))}
    </>
  );
}

export default memo(NeckBackground);
