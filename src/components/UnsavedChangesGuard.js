import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmDialog from './ConfirmDialog';

/** While `isActive`, asks before the screen is left by the header, a swipe or Android's back button. */
export default function UnsavedChangesGuard({ isActive, message }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      title="Discard your changes?"
      message={message}
      confirmTitle="Discard"
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
