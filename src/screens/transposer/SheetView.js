import { memo, useCallback, useMemo } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import ItemList from '../../components/ItemList';
import { SPACE } from '../../constants/layout';
import { SHEET_CHARACTER_WIDTH_EM, SHEET_LINE_HEIGHT_EM } from '../../constants/songs';
import { FONT_FAMILY } from '../../constants/typography';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useStyles } from '../../hooks/useStyles';
import { layOutSheet } from '../../lib/songs/sheetLayout';

const HORIZONTAL_PADDING = 12;

const SheetRow = memo(function SheetRow({ row: { appearance, segments }, fontSize }) {
  const styles = useStyles(createStyles);
  const lineHeight = Math.round(fontSize * SHEET_LINE_HEIGHT_EM);
  return (
    <Text
      // The rows are wrapped for exactly this size, so the caller applies the system's text scale.
      allowFontScaling={false}
      aria-label={
        appearance === 'outdated'
          ? `No longer applies: ${segments.map(({ text }) => text).join('')}`
          : undefined
      }
      style={[styles.body, styles[appearance], { fontSize, lineHeight, minHeight: lineHeight }]}
    >
      {segments.map(({ type, text }, index) =>
        type === 'text' ? (
          text
        ) : (
          <Text key={index} style={styles[type]}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
});

/** A scrolling chord sheet, wrapped to its width. Other props go to the list. */
export default function SheetView({ lines, fontSize, onLayout, ...listProps }) {
  const styles = useStyles(createStyles);
  const [{ width }, measureSize] = useMeasuredSize(useWindowDimensions());
  const columnCount = Math.max(
    1,
    Math.floor((width - 2 * HORIZONTAL_PADDING) / (fontSize * SHEET_CHARACTER_WIDTH_EM)),
  );
  const rows = useMemo(() => layOutSheet(lines, columnCount), [lines, columnCount]);
  const renderRow = useCallback(({ item }) => <SheetRow row={item} fontSize={fontSize} />, [fontSize]);

  function handleLayout(event) {
    measureSize(event);
    onLayout?.(event);
  }

  return (
    <View role="group" aria-label="Result" style={styles.container} onLayout={handleLayout}>
      <ItemList data={rows} renderItem={renderRow} contentContainerStyle={styles.content} {...listProps} />
    </View>
  );
}

const createStyles = (colors) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: SPACE.sm },
  body: { fontFamily: FONT_FAMILY.monospace, color: colors.text },
  heading: { fontFamily: FONT_FAMILY.monospaceBold, color: colors.secondary },
  metadata: { color: colors.secondary },
  outdated: { color: colors.warning, textDecorationLine: 'line-through' },
  chord: { fontFamily: FONT_FAMILY.monospaceBold, color: colors.accent },
  flagged: { color: colors.warning, textDecorationLine: 'underline' },
});
