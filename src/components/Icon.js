import Ionicons from '@expo/vector-icons/Ionicons';

import { ICON_SIZE } from '../constants/layout';
import { useColors } from '../hooks/useColors';

/** A decorative icon. `size` is a key of ICON_SIZE, and `color` is a palette key. */
export default function Icon({ name, size = 'md', color = 'accent' }) {
  const colors = useColors();
  return <Ionicons name={name} size={ICON_SIZE[size]} color={colors[color]} aria-hidden />;
}
