import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/layout';
import AppText from './AppText';

/** `title` is shown in capitals, so it must not contain a note or chord name. */
export default function Section({ title, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <AppText variant="sectionLabel" color="muted" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.xs },
});
