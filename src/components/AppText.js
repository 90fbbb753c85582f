import { Text } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/typography';
import { useColors } from '../hooks/useColors';

/** `variant` is a key of TEXT_VARIANTS, and `color` is a palette key. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'body' ? MAX_FONT_SCALE.body : MAX_FONT_SCALE.label}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
