import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { BrandRing } from './GlowRing';
import { ThemedIcon } from './ThemedIcon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
  /** A smaller illustration, for a state below other content. */
  isCompact?: boolean;
}

/** An empty, no-match, locked or error state. It centres itself in the free space. */
export function EmptyState({ icon, title, message, action, isCompact = false }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center px-2 py-8">
      <BrandRing size={isCompact ? 104 : 168}>
        <ThemedIcon icon={icon} size={isCompact ? 34 : 52} color="accent" strokeWidth={1.75} />
      </BrandRing>
      <AppText
        role="heading"
        variant="heading"
        align="center"
        className={isCompact ? 'mt-6' : 'mt-10'}
      >
        {title}
      </AppText>
      <AppText color="secondary" align="center" className="mt-2 max-w-dialog">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-6 min-w-[210px]" />}
    </View>
  );
}
