import { ScrollView, View } from 'react-native';

import { SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import { useWindowLayout } from '../hooks/useWindowLayout';
import AppText from './AppText';
import InlineGroup from './InlineGroup';
import ScreenFrame from './ScreenFrame';

function ScrollingControls(scrollViewProps) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.controls}
      {...scrollViewProps}
    />
  );
}

/**
 * The layout of a tool. From the top: `header`, the result, the scrolling controls in `children`, and a row
 * of `footer` buttons. Every part is optional. A `list` scrolls itself, and replaces `children`.
 * Rotating the phone mounts the parts again, so keep state, and any sheet with a form, outside them.
 *
 * The result is either `diagram`, which takes the height that the controls leave and moves beside them in
 * landscape, or `fretboard`, which spans the full width and scrolls with the other parts in landscape.
 * There the fretboard fills the window, so one row above it has `summary`, which states the result, and
 * the footer or, without one, the header.
 */
export default function ToolLayout({ header, diagram, fretboard, summary, list, footer, children }) {
  const styles = useStyles(createStyles);
  const { isLandscape } = useWindowLayout();
  const headerView = header && <View style={styles.header}>{header}</View>;
  const footerView = footer && <InlineGroup style={styles.footer}>{footer}</InlineGroup>;

  if (isLandscape && fretboard) {
    return (
      <ScreenFrame>
        <ScrollingControls>
          <View style={styles.landscapeFretboard}>
            <InlineGroup style={styles.summaryRow}>
              <AppText variant="control" numberOfLines={2} style={styles.fill}>
                {summary}
              </AppText>
              {footer ? <InlineGroup>{footer}</InlineGroup> : <View style={styles.fill}>{header}</View>}
            </InlineGroup>
            {fretboard}
          </View>
          {footer && header}
          {children}
        </ScrollingControls>
      </ScreenFrame>
    );
  }
  if (isLandscape && diagram) {
    return (
      <ScreenFrame style={styles.columns}>
        <View style={styles.landscapeDiagram}>{diagram}</View>
        <View style={styles.fill}>
          {headerView}
          <ScrollingControls>{children}</ScrollingControls>
          {footerView}
        </View>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      {headerView}
      {diagram && <View style={styles.diagram}>{diagram}</View>}
      {fretboard && <View style={styles.fretboard}>{fretboard}</View>}
      {list ? (
        <View style={[styles.header, styles.fill]}>{list}</View>
      ) : (
        <ScrollingControls style={diagram ? styles.contentHeight : styles.fill}>{children}</ScrollingControls>
      )}
      {footerView}
    </ScreenFrame>
  );
}

const createStyles = (colors) => ({
  fill: { flex: 1 },
  contentHeight: { flexGrow: 0 },
  columns: { flexDirection: 'row' },
  header: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.sm },
  diagram: { flexGrow: 1, flexShrink: 0, flexBasis: 220, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  landscapeDiagram: { flex: 1, overflow: 'hidden', paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
  fretboard: { paddingTop: SPACE.sm },
  landscapeFretboard: { marginHorizontal: -SPACE.md, marginTop: -SPACE.sm },
  summaryRow: { paddingHorizontal: SPACE.md, paddingVertical: 3 },
  controls: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
  // The rule shows that the controls scroll beneath the footer.
  footer: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
