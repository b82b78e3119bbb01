import BellRing from 'lucide-react-native/icons/bell-ring';
import Coffee from 'lucide-react-native/icons/coffee';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { RowLabel } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { ModalCard } from '@/shared/overlays/ModalCard';

const BENEFITS = [
  { name: 'focus', icon: Timer },
  { name: 'break', icon: Coffee },
  { name: 'quiet', icon: MoonStar },
] as const;

interface PermissionExplanationProps {
  onAccept: () => void;
  onDecline: () => void;
}

export function PermissionExplanation({ onAccept, onDecline }: PermissionExplanationProps) {
  const { t } = useLocalizer();
  return (
    <ModalCard title={t('notifications.explanationTitle')} icon={BellRing} onCancel={onDecline}>
      <AppText color="secondary" align="center">
        {t('notifications.explanationMessage')}
      </AppText>
      <View className="my-3 gap-3">
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <RowLabel
              icon={icon}
              label={t(`notifications.benefit_${name}`)}
              hint={t(`notifications.benefitHint_${name}`)}
            />
          </View>
        ))}
      </View>
      <Button label={t('notifications.allow')} onPress={onAccept} />
      <Button label={t('notifications.notNow')} variant="plain" onPress={onDecline} />
    </ModalCard>
  );
}
