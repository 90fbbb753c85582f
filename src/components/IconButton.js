import { getTintColor } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, color = 'accent', isTinted = false, style, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[styles.button, isTinted && styles.tinted, style]} {...touchableProps}>
      <Icon name={icon} size="tab" color={color} />
    </Touchable>
  );
}

const createStyles = (colors) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.round },
  tinted: { backgroundColor: getTintColor(colors.accent) },
});
