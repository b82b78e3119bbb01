import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { ThemedIcon } from './ThemedIcon';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  action: { label: string; onPress: () => void };
}

/** A warning that stays until its cause is gone. */
export function Banner({ icon, message, action }: BannerProps) {
  return (
    <View
      role="alert"
      className="flex-row items-center gap-3 rounded-card border border-medium bg-card py-2 ps-4"
    >
      <ThemedIcon icon={icon} color="medium" />
      <AppText variant="footnote" className="flex-1">
        {message}
      </AppText>
      <Button variant="link" className="max-w-[40%]" {...action} />
    </View>
  );
}
