import { useNavigation } from '@react-navigation/native';

/** Returns `openChord(symbol)`, which shows a chord in Chord Master's Library. */
export function useOpenChord() {
  const navigation = useNavigation();
  return (symbol) => navigation.navigate('ChordMaster', { screen: 'Library', params: { symbol } });
}
