import { Text } from 'react-native-svg';

import { FONT_FAMILY, SVG_FONT_SIZE } from '../constants/typography';

// Half of Inter's cap height. `alignmentBaseline` differs between platforms, so the offset is explicit.
const BASELINE_OFFSET_EM = 0.36;

/** SVG text centered on (x, y). `size` is a key of SVG_FONT_SIZE. */
export default function SvgLabel({ x, y, size = 'md', fill, children }) {
  const fontSize = SVG_FONT_SIZE[size];
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET_EM}
      fontFamily={FONT_FAMILY.bold}
      fontSize={fontSize}
      fill={fill}
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}
