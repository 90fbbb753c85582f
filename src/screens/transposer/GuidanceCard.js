import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { MAX_SHEET_LENGTH } from '../../constants/limits';

function getGuidance(text) {
  if (text.length > MAX_SHEET_LENGTH) {
    const [limit, length] = [MAX_SHEET_LENGTH, text.length].map((count) => count.toLocaleString('en-US'));
    return {
      title: 'This text is too long',
      message: `The limit is ${limit} characters, and this has ${length}. Your text is still here: cut it down to one song.`,
    };
  }
  if (text.trim() === '') {
    return {
      title: 'Paste a song, or type its chords',
      message: 'A chord list, bars, chords above lyrics and ChordPro all work. Only the chords change.',
    };
  }
  return {
    title: 'No chords found',
    message: 'Put chords on a line of their own, like G D Em C, or in brackets, like [G]Seven [D]lanterns.',
  };
}

/** Says why `text` has no result, and what to do next. */
export default function GuidanceCard({ text }) {
  const { title, message } = getGuidance(text);
  return (
    <Card aria-live="polite" style={styles.card}>
      <AppText variant="header" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center' },
});
