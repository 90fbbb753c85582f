import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '../constants/layout';
import { useVisibleToast } from '../contexts/ToastContext';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';

/** Shows the current toast at the top, where neither the keyboard nor a sheet covers it. */
export default function ToastHost() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const toast = useVisibleToast();
  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: insets.top + SPACE.sm }]}>
      <AppText variant="control" color="background" role="alert" isCentered>
        {toast.message}
      </AppText>
    </View>
  );
}

const createStyles = (colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
