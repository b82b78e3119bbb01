import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { useHaptics } from '@/shared/hooks/useHaptics';
import { getCurrentLocalizer } from '@/shared/i18n/currentLocalizer';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { useFailureDialog } from './useFailureDialog';

/** Runs an action that replaces all data, and reports its success or failure to the user. */
export function useDataReplacement(kind: 'restore' | 'delete') {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const { showToast } = useOverlays();
  const playHaptic = useHaptics();
  const showFailure = useFailureDialog();
  const [isReplacing, setIsReplacing] = useState(false);

  function reportSuccess(): void {
    // The replacement may have changed the language since `t` was captured.
    const localizer = getCurrentLocalizer(runtime);
    playHaptic('success');
    showToast({ icon: CircleCheck, message: localizer.t(`backup.succeeded_${kind}`) });
  }

  async function runReplacement(replace: () => Promise<boolean>): Promise<boolean> {
    setIsReplacing(true);
    const isReplaced = await replace();
    setIsReplacing(false);
    if (isReplaced) reportSuccess();
    else showFailure(t(`backup.failed_${kind}`), t('backup.storageFailed'));
    return isReplaced;
  }

  return { isReplacing, runReplacement };
}
