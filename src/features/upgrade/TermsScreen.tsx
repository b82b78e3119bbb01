import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card, RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { StackScreen } from '@/shared/layouts/StackScreen';
import { routes } from '@/shared/navigation/routes';

const SECTION_NAMES = ['use', 'payment', 'renewal', 'refunds', 'lapse', 'data'] as const;

export function TermsScreen() {
  const { t } = useLocalizer();
  return (
    <StackScreen title={t('upgrade.termsTitle')}>
      <RowGroup>
        {SECTION_NAMES.map((name) => (
          <View key={name} className="gap-1 p-4">
            <AppText role="heading" variant="headline">
              {t(`upgrade.termsHeading_${name}`)}
            </AppText>
            <AppText color="secondary">{t(`upgrade.termsText_${name}`)}</AppText>
          </View>
        ))}
      </RowGroup>
      <Card className="mt-3">
        <ListRow
          icon={ShieldCheck}
          label={t('upgrade.privacy')}
          onPress={() => router.navigate(routes.about)}
        />
      </Card>
    </StackScreen>
  );
}
