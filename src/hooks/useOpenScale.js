import { useNavigation } from '@react-navigation/native';

/** Returns `openScale({ rootName, scale })`, which shows a scale in Scales. */
export function useOpenScale() {
  const navigation = useNavigation();
  return ({ rootName, scale }) =>
    navigation.navigate('Scales', { screen: 'ScaleViewer', params: { rootName, scaleId: scale.id } });
}
