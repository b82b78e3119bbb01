import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { LIST_ROW_CLASSES } from '@/shared/components/ListRow';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';

/** The production `AdSlot`: a bundled, labelled promotion that makes no network request. */
export function ProPromotion() {
  const { t, joinDetails } = useLocalizer();
  return (
    <Card>
      <PressTarget
        aria-label={joinDetails([t('upgrade.adLabel'), t('upgrade.proName')])}
        accessibilityHint={t('upgrade.summary')}
        feedback="dim"
        onPress={() => router.navigate(routes.upgrade)}
        className={LIST_ROW_CLASSES}
      >
        <IconTile icon={Sparkles} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="label">{t('upgrade.proName')}</AppText>
            <View className="rounded-chip bg-track px-1.5">
              <AppText variant="tiny" color="secondary">
                {t('upgrade.adLabel')}
              </AppText>
            </View>
          </View>
          <AppText variant="caption" color="secondary">
            {t('upgrade.summary')}
          </AppText>
        </View>
        <ThemedIcon icon={ChevronRight} size={18} color="secondary" isDirectional />
      </PressTarget>
    </Card>
  );
}
