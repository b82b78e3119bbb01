import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  /** Secondary text at the end of the title's line. */
  detail?: string;
}

export function ChartCard({ title, detail, children }: ChartCardProps) {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="label" className="shrink">
          {title}
        </AppText>
        {detail ? (
          <AppText variant="footnote" color="secondary" className="shrink">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

/** The line below a chart: its empty state, or a `label` with an emphasized `value`. */
export function ChartCaption({ label, value }: { label: string; value?: string }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <AppText variant="footnote" color="secondary" className="shrink">
        {label}
      </AppText>
      {value ? (
        <AppText variant="footnote" weight="bold" className="shrink">
          {value}
        </AppText>
      ) : null}
    </View>
  );
}
