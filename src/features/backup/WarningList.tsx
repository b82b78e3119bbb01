import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ThemedIcon } from '@/shared/components/ThemedIcon';

/** The side effects of a confirmation. Renders nothing if `messages` is empty. */
export function WarningList({ messages }: { messages: string[] }) {
  if (messages.length === 0) return null;
  return (
    <View className="gap-2 rounded-card border border-medium bg-card px-4 py-3">
      {messages.map((message) => (
        <View key={message} className="flex-row items-center gap-3">
          <ThemedIcon icon={TriangleAlert} size={18} color="medium" />
          <AppText variant="footnote" className="flex-1">
            {message}
          </AppText>
        </View>
      ))}
    </View>
  );
}
