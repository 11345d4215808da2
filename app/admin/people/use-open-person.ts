import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsWide } from '@/hooks/use-is-wide';

/** Beside the list on a wide screen, and otherwise as a screen of its own. */
export function useOpenPerson(): (personId: string) => void {
  const navigation = useNavigation();
  const isWide = useIsWide();
  return (personId) =>
    isWide
      ? navigation.navigate('Tabs', { screen: 'People', params: { selected: personId } }, { pop: true })
      : navigation.dispatch(StackActions.push('Person', { personId }));
}
