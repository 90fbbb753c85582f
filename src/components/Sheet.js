import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHEET_ANIMATION_MS, SPACE } from '../constants/layout';
import { IsInSheetContext } from '../contexts/SheetContext';
import { useStableCallback } from '../hooks/useStableCallback';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import IconButton from './IconButton';
import InlineGroup from './InlineGroup';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIGS = { duration: SHEET_ANIMATION_MS };

/** A sibling of the navigator, so `aria-modal` keeps VoiceOver out of the screen behind the sheet. */
function ModalContainer({ children }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-modal style={styles.container}>
      {children}
    </View>
  );
}

/**
 * A modal bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={...} />}`.
 *
 * By default it fits its children and scrolls them. With `isFullHeight`, the children fill it and scroll
 * themselves. With `hasUnsavedInput`, a swipe or a tap on the backdrop does not close it.
 *
 * The children render in a portal: they have no screen's navigation context, and a text input's state belongs in
 * a child component, because the portal delivers new props one render late.
 */
export default function Sheet({ title, onClose, isFullHeight = false, hasUnsavedInput = false, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const requestClose = useStableCallback(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, [requestClose]);

  // The library also reports the dismissal that follows unmounting, when another sheet may already be open.
  const handleDismiss = useCallback(() => modalRef.current && requestClose(), [requestClose]);

  const renderBackdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={hasUnsavedInput ? 0 : 'close'}
        accessibilityLabel="Close"
        style={[props.style, styles.backdrop]}
      />
    ),
    [hasUnsavedInput, styles],
  );

  const padding = {
    paddingBottom: insets.bottom + SPACE.md,
    paddingLeft: insets.left + SPACE.md,
    paddingRight: insets.right + SPACE.md,
  };
  const content = (
    <View onAccessibilityEscape={requestClose} style={[styles.content, isFullHeight && styles.fill, padding]}>
      <InlineGroup>
        <AppText variant="sheetTitle" role="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon="close" color="secondary" label={`Close ${title}`} onPress={requestClose} />
      </InlineGroup>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default groups the whole sheet into one element for screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      containerComponent={ModalContainer}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={!hasUnsavedInput}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      topInset={insets.top + SPACE.sm}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIGS}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={handleDismiss}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const createStyles = (colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { paddingBottom: 0 },
  handleIndicator: { backgroundColor: colors.muted },
  content: { gap: SPACE.sm },
  fill: { flex: 1 },
});
