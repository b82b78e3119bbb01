import { View } from 'react-native';

import { useServices, useSetting } from '@/shared/store/RuntimeContext';

/** The ad at the end of Today and Progress, for free users only. */
export function AdBanner() {
  const { AdSlot } = useServices();
  const isPro = useSetting('isPro');
  if (isPro) return null;
  return (
    <View className="mt-5">
      <AdSlot />
    </View>
  );
}
