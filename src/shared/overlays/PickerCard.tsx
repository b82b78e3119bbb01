import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { ModalCard } from './ModalCard';

interface PickerCardProps extends PropsWithChildren {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A modal with OK and Cancel around an inline date or time input. */
export function PickerCard({ title, onConfirm, onCancel, children }: PickerCardProps) {
  const { t } = useLocalizer();
  return (
    <ModalCard title={title} onCancel={onCancel}>
      <View className="my-2 items-center">{children}</View>
      <Button label={t('common.confirm')} onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
    </ModalCard>
  );
}
