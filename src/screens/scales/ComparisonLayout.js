import { Text } from 'react-native';

import AppText from '../../components/AppText';
import ToolLayout from '../../components/ToolLayout';
import { useColors } from '../../hooks/useColors';
import ComparisonFretboard from './ComparisonFretboard';

/** A ToolLayout whose fretboard compares `noteSets`. Without any, `emptyGuidance` replaces `children`. */
export default function ComparisonLayout({
  noteSets,
  highlighted,
  onPressTone,
  emptyGuidance,
  children,
  ...layoutProps
}) {
  const colors = useColors();
  const isEmpty = noteSets.length === 0;
  const oneLineLegend = noteSets.map(({ name, color }, index) => (
    <Text key={index}>
      <Text style={{ color: colors.slots[color] }}>{'  ● '}</Text>
      {name}
    </Text>
  ));
  return (
    <ToolLayout
      summary={isEmpty ? emptyGuidance : oneLineLegend}
      fretboard={
        <ComparisonFretboard noteSets={noteSets} highlighted={highlighted} onPressTone={onPressTone} />
      }
      {...layoutProps}
    >
      {isEmpty ? (
        <AppText color="secondary" isCentered>
          {emptyGuidance}
        </AppText>
      ) : (
        children
      )}
    </ToolLayout>
  );
}
