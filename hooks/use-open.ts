import { useNavigation } from '@react-navigation/native';
import type { SharedRoutes } from '@/constants/routes';
import { useSubject } from '@/context/subject';

type Open = <Name extends keyof SharedRoutes>(
  name: Name,
  params: Omit<NonNullable<SharedRoutes[Name]>, 'memberId'>,
) => void;

/** Opens a screen that member and coach share, about whoever is on show. */
export function useOpen(): Open {
  const navigation = useNavigation();
  const { userId, isOwn } = useSubject();
  return (name, params) =>
    navigation.dispatch({
      type: 'NAVIGATE',
      payload: { name, params: isOwn ? params : { ...params, memberId: userId } },
    });
}
