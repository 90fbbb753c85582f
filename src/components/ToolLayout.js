import { ScrollView, View } from 'react-native';

import { SPACE } from '../constants/layout';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useStyles } from '../hooks/useStyles';
import { useWindowLayout } from '../hooks/useWindowLayout';
import AppText from './AppText';
import InlineGroup from './InlineGroup';
import ScreenFrame from './ScreenFrame';

// A row of buttons, six compact strings and the fret numbers.
const MIN_HEIGHT_FOR_TOP_BUTTONS = 264;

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

/** The footer's buttons go above the fretboard if the whole neck stays visible, and otherwise below it. */
function LandscapeFretboardLayout({ fretboard, summary, footer, children }) {
  const styles = useStyles(createStyles);
  const [{ height }, handleLayout] = useMeasuredSize({ height: MIN_HEIGHT_FOR_TOP_BUTTONS });
  const hasTopButtons = height >= MIN_HEIGHT_FOR_TOP_BUTTONS;
  return (
    <ScreenFrame>
      <ScrollingControls onLayout={handleLayout}>
        <View style={styles.landscapeFretboard}>
          <InlineGroup style={styles.summaryRow}>
            <AppText variant="control" numberOfLines={footer && hasTopButtons ? 2 : 1} style={styles.fill}>
              {summary}
            </AppText>
            {footer && hasTopButtons && <InlineGroup>{footer}</InlineGroup>}
          </InlineGroup>
          {fretboard}
        </View>
        {footer && !hasTopButtons && <InlineGroup>{footer}</InlineGroup>}
        {children}
      </ScrollingControls>
    </ScreenFrame>
  );
}

/**
 * The layout of a tool. From the top: `header`, the result, the scrolling controls in `children`, and a row
 * of `footer` buttons. Every part is optional. A `list` scrolls itself, and replaces `children`.
 * Rotating the phone mounts the parts again, so keep state, and any sheet with a form, outside them.
 *
 * The result is either `diagram`, which takes the height that the controls leave and moves beside them in
 * landscape, or `fretboard`, which spans the full width and scrolls with the other parts in landscape.
 * There the fretboard fills the window, so `summary` states the result in one line above it.
 */
export default function ToolLayout({ header, diagram, fretboard, summary, list, footer, children }) {
  const styles = useStyles(createStyles);
  const { isLandscape } = useWindowLayout();
  const headerView = header && <View style={styles.header}>{header}</View>;
  const footerView = footer && <InlineGroup style={styles.footer}>{footer}</InlineGroup>;

  if (isLandscape && fretboard) {
    return (
      <LandscapeFretboardLayout fretboard={fretboard} summary={summary} footer={footer}>
        {header}
        {children}
      </LandscapeFretboardLayout>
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
  landscapeFretboard: { marginHorizontal: -SPACE.md, marginTop: -SPACE.xs, gap: SPACE.xs },
  summaryRow: { paddingHorizontal: SPACE.md },
  controls: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
  // The rule shows that the controls scroll beneath the footer.
  footer: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
