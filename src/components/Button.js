import { RADIUS } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import { useWindowLayout } from '../hooks/useWindowLayout';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = { primary: 'onFill', secondary: 'accent', destructive: 'onFill' };

/** `label` is the accessibility label, and defaults to `title`. In an InlineGroup, pass `isFlexible`. */
export default function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isFlexible = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { isLandscape } = useWindowLayout();
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        styles[variant],
        !isLandscape && styles.tall,
        isFlexible && styles.flexible,
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={LABEL_COLORS[variant]} />}
      <AppText
        variant={variant === 'secondary' ? 'control' : 'cardTitle'}
        color={LABEL_COLORS[variant]}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.button,
  },
  tall: { minHeight: 48 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.accent },
  destructive: { backgroundColor: colors.error },
});
