import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';

export function useFailureDialog(): (title: string, message: string) => void {
  const { t } = useLocalizer();
  const { showDialog } = useOverlays();
  const playHaptic = useHaptics();
  return (title, message) => {
    playHaptic('error');
    void showDialog({
      icon: TriangleAlert,
      title,
      message,
      choices: [{ value: 'close', label: t('common.confirm') }],
      cancelLabel: null,
    });
  };
}
