import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';

const VIEWS = [
  { routeName: 'ProgressionTriads', title: 'Triads', label: 'Open in Triads' },
  { routeName: 'ProgressionSolo', title: 'Solo', label: 'Open in Solo' },
];

/** Opens a progression in the triad view or the solo view. Both buttons are disabled without chords. */
export default function ProgressionViewButtons({ progression }) {
  const navigation = useNavigation();
  return VIEWS.map(({ routeName, title, label }) => (
    <Button
      key={routeName}
      title={title}
      label={label}
      variant="secondary"
      isFlexible
      isDisabled={progression.chords.length === 0}
      onPress={() => navigation.navigate(routeName, { progression })}
    />
  ));
}
