import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import type { ColorName } from '@/shared/theme/palette';

const NOTICE_ICONS = {
  offline: { icon: WifiOff, color: 'medium' },
  offerFailed: { icon: CircleAlert, color: 'medium' },
  pending: { icon: Hourglass, color: 'accent' },
  notFound: { icon: SearchX, color: 'accent' },
  purchaseFailed: { icon: CircleAlert, color: 'danger' },
  restoreFailed: { icon: CircleAlert, color: 'danger' },
  manageFailed: { icon: CircleAlert, color: 'danger' },
} satisfies Record<string, { icon: LucideIcon; color: ColorName }>;

export type BillingNoticeKind = keyof typeof NOTICE_ICONS;

/** The outcome of the last request to the store. */
export function BillingNotice({ kind }: { kind: BillingNoticeKind }) {
  const message = useLocalizer().t(`upgrade.notice_${kind}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Card accessible role="alert" className="mb-1 flex-row items-center gap-3 px-4 py-3">
      <ThemedIcon {...NOTICE_ICONS[kind]} />
      <AppText variant="footnote" className="flex-1">
        {message}
      </AppText>
    </Card>
  );
}
