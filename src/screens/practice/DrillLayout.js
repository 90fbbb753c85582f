import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import ScreenFrame from '../../components/ScreenFrame';
import { SPACE } from '../../constants/layout';
import { useWindowLayout } from '../../hooks/useWindowLayout';

const PAUSED_PROMPT = { subject: 'Paused', text: 'Paused' };
// A longer qualifier in the large font would not fit one line of a window 360 points wide.
const MAX_LARGE_QUALIFIER_LENGTH = 16;

/** `prompt.text` starts with `prompt.subject`, which is the large part. */
function PromptText({ prompt: { subject, text }, isSingleLine }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  const qualifier = text.slice(subject.length).replace(/^,/, '');
  return (
    <AppText
      role="heading"
      aria-label={text}
      variant={isSingleLine ? 'pageTitle' : 'prompt'}
      color="accent"
      isCentered
    >
      {text.slice(0, text.length - qualifier.length)}
      <AppText
        variant={isSingleLine || qualifier.length > MAX_LARGE_QUALIFIER_LENGTH ? 'sheetTitle' : 'pageTitle'}
      >
        {isSingleLine ? qualifier : qualifier.replace(' ', '\n')}
      </AppText>
    </AppText>
  );
}

/**
 * The layout of a running drill. `status` is `{ text, color? }`, and `action` holds the props of an optional Button.
 * In landscape the screen has no header, so that the prompt and the whole fretboard fit.
 */
export default function DrillLayout({
  prompt,
  status,
  fretboard,
  keypad,
  action,
  isPaused,
  onTogglePause,
  onStop,
}) {
  const { isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const promptView = (
    <View style={styles.prompt}>
      <PromptText prompt={isPaused ? PAUSED_PROMPT : prompt} isSingleLine={isLandscape || Boolean(keypad)} />
      <AppText variant="control" color={status.color ?? 'muted'} isCentered aria-live="polite">
        {status.text}
      </AppText>
    </View>
  );
  const pauseProps = {
    icon: isPaused ? 'play' : 'pause',
    label: isPaused ? 'Resume' : 'Pause',
    onPress: onTogglePause,
  };
  const hasAction = Boolean(action) && !isPaused;
  const buttons = (
    <InlineGroup style={!isLandscape && styles.footer}>
      <Button title="Stop" icon="stop" variant="secondary" isFlexible={!isLandscape} onPress={onStop} />
      {hasAction && <IconButton {...pauseProps} isTinted />}
      <Button
        {...(hasAction ? action : { ...pauseProps, title: pauseProps.label })}
        isFlexible={!isLandscape}
        style={styles.mainButton}
      />
    </InlineGroup>
  );

  return (
    <ScreenFrame style={isLandscape && { marginTop: insets.top }}>
      {isLandscape && (
        <InlineGroup style={styles.padded}>
          {promptView}
          {buttons}
        </InlineGroup>
      )}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {!isLandscape && promptView}
        {fretboard}
        {keypad && <View style={[styles.padded, styles.keypad]}>{keypad}</View>}
      </ScrollView>
      {!isLandscape && buttons}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  prompt: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  padded: { paddingHorizontal: SPACE.md },
  keypad: { paddingTop: SPACE.xs },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  // A constant basis keeps the buttons in position when the title changes.
  mainButton: { width: 124 },
});
