import { Text } from 'react-native';

import { useColors } from '../../hooks/useColors';

/** A one-line color legend, for ToolLayout's `summary`. */
export default function ComparisonSummary({ noteSets }) {
  const colors = useColors();
  return noteSets.map(({ name, color }, index) => (
    <Text key={index}>
      <Text style={{ color: colors.slots[color] }}>{'  ● '}</Text>
      {name}
    </Text>
  ));
}
