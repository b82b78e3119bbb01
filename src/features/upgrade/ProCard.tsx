import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { GradientCard } from '@/shared/components/GradientCard';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useSetting } from '@/shared/store/RuntimeContext';

/** The card at the top of Settings that opens the offer, or the active subscription. */
export function ProCard() {
  const { t } = useLocalizer();
  const isPro = useSetting('isPro');
  const hint = t(isPro ? 'upgrade.activeSummary' : 'upgrade.summary');
  return (
    <PressTarget
      aria-label={t('upgrade.proName')}
      accessibilityHint={hint}
      onPress={() => router.navigate(routes.upgrade)}
    >
      <GradientCard className="flex-row items-center gap-3 rounded-card p-4">
        <ThemedIcon icon={isPro ? BadgeCheck : Sparkles} size={24} color="white" />
        <View className="flex-1">
          <AppText variant="label" color="white">
            {t('upgrade.proName')}
          </AppText>
          <AppText variant="caption" color="white">
            {hint}
          </AppText>
        </View>
        <ThemedIcon icon={ChevronRight} size={18} color="white" isDirectional />
      </GradientCard>
    </PressTarget>
  );
}
