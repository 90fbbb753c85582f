import { memo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import InlineGroup from '../../components/InlineGroup';
import { findParentScale, formatScaleTitle } from '../../lib/theory/modes';
import { getEnharmonicName, listStepSizes } from '../../lib/theory/scales';

function describeParent({ modeIndex }, parent) {
  const title = formatScaleTitle(parent);
  return modeIndex === 0 ? `Same notes as ${title}` : `Mode ${modeIndex + 1} of ${title}`;
}

/** Reference facts about a scale. Its buttons pass the parent scale, or the other spelling, to `onChange`. */
function ScaleDetails({ rootedScale, onChange }) {
  const { rootName, scale } = rootedScale;
  const parent = findParentScale(rootedScale);
  const otherRootName = getEnharmonicName(rootName);
  const lines = [
    `Steps in frets: ${listStepSizes(scale).join(' - ')}`,
    parent && describeParent(scale, parent),
    scale.aliases.length > 0 && `Also called ${scale.aliases.join(', ')}`,
    `Family: ${scale.family}`,
  ];
  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {formatScaleTitle(rootedScale)}
      </AppText>
      {lines.filter(Boolean).map((line) => (
        <AppText key={line} variant="caption" color="secondary">
          {line}
        </AppText>
      ))}
      {(parent || otherRootName) && (
        <InlineGroup style={styles.buttons}>
          {parent && (
            <Button
              title={`Show ${formatScaleTitle(parent)}`}
              variant="secondary"
              isFlexible
              onPress={() => onChange(parent)}
            />
          )}
          {otherRootName && (
            <Button
              title={`Spell from ${otherRootName}`}
              variant="secondary"
              isFlexible
              onPress={() => onChange({ rootName: otherRootName, scale })}
            />
          )}
        </InlineGroup>
      )}
    </Card>
  );
}

export default memo(ScaleDetails);

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
});
