import { useNavigation } from '@react-navigation/native';
import { useIsWide } from '@/hooks/use-is-wide';

/** Goes back to the Plans tab, and shows the template there. Without one, it shows only the list. */
export function useOpenTemplate(): (templateId?: string) => void {
  const navigation = useNavigation();
  const isWide = useIsWide();
  return (templateId) => {
    navigation.navigate(
      'Tabs',
      { screen: 'Templates', params: { selected: isWide ? templateId : undefined } },
      { pop: true },
    );
    if (templateId && !isWide) navigation.navigate('Template', { templateId });
  };
}
