import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { BrandRing } from './GlowRing';
import { ThemedIcon } from './ThemedIcon';

/** Below this window height the illustration shrinks, so that the text and the action fit. */
const MIN_REGULAR_HEIGHT = 700;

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
  const isShortWindow = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const ringSize = Math.round((isCompact ? 104 : 168) * (isShortWindow ? 0.6 : 1));
  return (
    <View
      className={clsx('grow items-center justify-center px-2', isShortWindow ? 'py-4' : 'py-8')}
    >
      <BrandRing size={ringSize}>
        <ThemedIcon
          icon={icon}
          size={Math.round(ringSize / 3.2)}
          color="accent"
          strokeWidth={1.75}
        />
      </BrandRing>
      <AppText role="heading" variant="heading" align="center" style={{ marginTop: ringSize / 4 }}>
        {title}
      </AppText>
      <AppText color="secondary" align="center" className="mt-2 max-w-dialog">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-6 min-w-[210px]" />}
    </View>
  );
}
