import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useIsNarrow } from '@/shared/hooks/useIsNarrow';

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
  const isNarrow = useIsNarrow();
  return (
    <View
      role="alert"
      className={clsx(
        'rounded-card border border-medium bg-card',
        isNarrow ? 'items-end' : 'flex-row items-center',
      )}
    >
      <View
        className={clsx(
          'flex-row items-center gap-3 ps-4',
          isNarrow ? 'w-full pe-4 pt-3' : 'flex-1 py-3',
        )}
      >
        <ThemedIcon icon={icon} color="medium" />
        <AppText variant="footnote" className="flex-1">
          {message}
        </AppText>
      </View>
      <Button variant="link" {...action} />
    </View>
  );
}
