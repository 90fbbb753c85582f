import { Modal, View } from 'react-native';

import { SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import InlineGroup from './InlineGroup';

/** Confirms a destructive action. It is open while it is mounted. */
export default function ConfirmDialog({
  title,
  message = "This can't be undone.",
  confirmTitle = 'Delete',
  onConfirm,
  onCancel,
}) {
  const styles = useStyles(createStyles);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <AppText variant="sheetTitle" role="heading" numberOfLines={4}>
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
          <InlineGroup style={styles.buttons}>
            <Button title="Cancel" variant="secondary" isFlexible onPress={onCancel} />
            <Button title={confirmTitle} variant="destructive" isFlexible onPress={onConfirm} />
          </InlineGroup>
        </Card>
      </View>
    </Modal>
  );
}

const createStyles = (colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: { width: '100%', maxWidth: 400, padding: SPACE.lg },
  buttons: { marginTop: SPACE.sm },
});
