import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Palette from 'lucide-react-native/icons/palette';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { BrandRing } from '@/shared/components/GlowRing';
import { ListRow } from '@/shared/components/ListRow';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { ScreenFooter, StackHeader } from '@/shared/layouts/StackScreen';
import { CONTENT_COLUMN_STYLE } from '@/shared/layouts/tabLayout';
import { routes } from '@/shared/navigation/routes';
import { useSetting } from '@/shared/store/RuntimeContext';

const BENEFITS = [
  { name: 'plan', icon: CalendarDays },
  { name: 'limits', icon: InfinityIcon },
  { name: 'history', icon: TrendingUp },
  { name: 'reminders', icon: BellRing },
  { name: 'themes', icon: Palette },
] as const;

function BenefitList() {
  const { t } = useLocalizer();
  const isPro = useSetting('isPro');
  return (
    <RowGroup className="mt-5">
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          label={t(`upgrade.benefit_${name}`)}
          hint={t(`upgrade.benefitHint_${name}`)}
          trailing={isPro && <ThemedIcon icon={Check} size={18} color="success" />}
        />
      ))}
    </RowGroup>
  );
}

function LegalLinks() {
  const { t } = useLocalizer();
  const links = [
    { label: t('upgrade.termsTitle'), path: routes.terms },
    { label: t('upgrade.privacy'), path: routes.about },
  ];
  return (
    <View className="flex-row flex-wrap justify-center">
      {links.map(({ label, path }) => (
        <Button
          key={path}
          role="link"
          variant="link"
          label={label}
          onPress={() => router.navigate(path)}
        />
      ))}
    </View>
  );
}

interface UpgradeLayoutProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  renewalTerms: string;
  footer: ReactNode;
}

/** The parts that the offer and the active subscription share. */
export function UpgradeLayout({ icon, title, subtitle, renewalTerms, footer }: UpgradeLayoutProps) {
  return (
    <>
      <ScrollView indicatorStyle="white">
        <StackHeader exit="close" />
        <View className="pointer-events-none -mt-12 items-center">
          <BrandRing size={96}>
            <ThemedIcon icon={icon} size={36} color="white" />
          </BrandRing>
        </View>
        <View style={CONTENT_COLUMN_STYLE}>
          <AppText role="heading" variant="title" align="center" className="mt-5">
            {title}
          </AppText>
          <AppText color="secondary" align="center">
            {subtitle}
          </AppText>
          <BenefitList />
          <AppText variant="caption" color="secondary" align="center" className="mt-3">
            {renewalTerms}
          </AppText>
          <LegalLinks />
        </View>
      </ScrollView>
      <View className="border-t border-outline pt-1">
        <ScreenFooter>{footer}</ScreenFooter>
      </View>
    </>
  );
}
