import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import InlineGroup from '../../components/InlineGroup';
import InlineMessage from '../../components/InlineMessage';
import { SPACE } from '../../constants/layout';
import { SHORT_SHEET_FONT_SIZE } from '../../constants/songs';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../constants/typography';
import { useStyles } from '../../hooks/useStyles';
import { describeArrangement, listArrangementWarnings } from '../../lib/songs/descriptions';
import ChordShapes from './ChordShapes';
import ChordShapesButton from './ChordShapesButton';
import SheetView from './SheetView';

const MAX_SHORT_SHEET_LENGTH = 60;

function ResultCard({ arrangement, chordSymbols }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const isShort = arrangement.text.length <= MAX_SHORT_SHEET_LENGTH;
  const fontSize = isShort ? SHORT_SHEET_FONT_SIZE : TEXT_VARIANTS.chordSheet.fontSize;
  const shapeProps = { symbols: chordSymbols, capoFret: arrangement.capoFret };
  return (
    <Card style={styles.card}>
      <InlineGroup style={styles.titleRow}>
        <AppText variant="control" aria-live="polite" style={styles.summary}>
          {describeArrangement(arrangement)}
        </AppText>
        <ChordShapesButton {...shapeProps} />
      </InlineGroup>
      <SheetView
        lines={arrangement.lines}
        fontSize={fontSize * Math.min(fontScale, MAX_FONT_SCALE.label)}
        ListHeaderComponent={
          <View style={styles.warnings}>
            {listArrangementWarnings(arrangement).map((warning) => (
              <InlineMessage key={warning} severity="warning">
                {warning}
              </InlineMessage>
            ))}
          </View>
        }
        ListFooterComponent={isShort ? <ChordShapes {...shapeProps} /> : null}
      />
    </Card>
  );
}

export default memo(ResultCard);

const createStyles = (colors) => ({
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  titleRow: { gap: 0, paddingLeft: 12, borderBottomWidth: 1, borderBottomColor: colors.border },
  summary: { flex: 1 },
  warnings: { gap: SPACE.xs, paddingBottom: SPACE.xs },
});
