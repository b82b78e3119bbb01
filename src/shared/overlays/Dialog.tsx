import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '@/shared/components/AppText';
import { Button, type ButtonVariant } from '@/shared/components/Button';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { ModalCard } from './ModalCard';

export interface DialogOptions<Value extends string> {
  title: string;
  message: string;
  icon?: LucideIcon;
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
  /** Defaults to Cancel. Null omits the button. */
  cancelLabel?: string | null;
}

interface DialogProps<Value extends string> extends DialogOptions<Value> {
  onClose: (value: Value | null) => void;
}

export function Dialog<Value extends string>(props: DialogProps<Value>) {
  const { t } = useLocalizer();
  const { title, message, icon, choices, cancelLabel = t('common.cancel'), onClose } = props;
  return (
    <ModalCard title={title} icon={icon} onCancel={() => onClose(null)}>
      <AppText color="secondary" align="center" className="mb-3">
        {message}
      </AppText>
      {choices.map(({ value, label, variant }) => (
        <Button
          key={value}
          label={label}
          variant={variant}
          onPress={() => onClose(value)}
          className={cancelLabel === null ? 'mb-2' : undefined}
        />
      ))}
      {cancelLabel !== null && (
        <Button label={cancelLabel} variant="plain" onPress={() => onClose(null)} />
      )}
    </ModalCard>
  );
}
