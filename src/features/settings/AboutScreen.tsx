import Bug from 'lucide-react-native/icons/bug';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { RowGroup } from '@/shared/components/Card';
import { BrandRing } from '@/shared/components/GlowRing';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { IconTile } from '@/shared/components/IconTile';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { StackScreen } from '@/shared/layouts/StackScreen';

import { FontLicenseRow } from './FontLicenseRow';
import { FONT_NOTICES } from './fontLicenses';
import { version } from '../../../package.json';

const PRIVACY_TOPICS = [
  { name: 'data', icon: Smartphone },
  { name: 'crashes', icon: Bug },
  { name: 'purchases', icon: CreditCard },
  { name: 'ads', icon: EyeOff },
] as const;

export function AboutScreen() {
  const { t } = useLocalizer();
  return (
    <StackScreen title={t('settings.about')}>
      <View className="items-center pb-1 pt-5">
        <BrandRing size={80} />
        <AppText variant="heading" align="center" className="mt-4">
          Ringlow
        </AppText>
        <AppText variant="footnote" color="secondary" align="center" selectable>
          {t('settings.version', { version })}
        </AppText>
      </View>
      <GroupHeading title={t('settings.privacySection')} />
      <RowGroup>
        {PRIVACY_TOPICS.map(({ name, icon }) => (
          <View key={name} accessible className="flex-row gap-3 p-4">
            <IconTile icon={icon} />
            <View className="flex-1 gap-0.5">
              <AppText variant="label">{t(`settings.privacyTitle_${name}`)}</AppText>
              <AppText variant="footnote" color="secondary">
                {t(`settings.privacyText_${name}`)}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
      <GroupHeading title={t('settings.licensesSection')} />
      <RowGroup>
        {FONT_NOTICES.map((font) => (
          <FontLicenseRow key={font.name} {...font} />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
