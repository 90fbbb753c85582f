import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../constants/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/typography';
import { IsInSheetContext } from '../contexts/SheetContext';
import { useColors } from '../hooks/useColors';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import InlineMessage from './InlineMessage';

/** Props for any input that takes chord or note names, which autocorrect would change. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
};

/** A labelled input with its error below. `leading` and `trailing` are elements inside the border. */
export default function TextField({
  label,
  isLabelVisible = true,
  errorMessage,
  leading,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const isInSheet = useContext(IsInSheetContext);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View style={[styles.field, style]}>
      {isLabelVisible && (
        <AppText variant="sectionLabel" color="muted">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isInSheet && styles.boxInSheet, errorMessage && styles.invalidBox]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE.label}
          disableFullscreenUI
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage && <InlineMessage>{errorMessage}</InlineMessage>}
    </View>
  );
}

const createStyles = (colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
  },
  boxInSheet: { backgroundColor: colors.card },
  invalidBox: { borderColor: colors.error },
  leading: { paddingLeft: 12 },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.input,
    color: colors.text,
  },
});
