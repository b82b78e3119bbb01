import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';

/**
 * Asks before the screen is left while `isDirty`. Returns a function that disables the question,
 * to call before navigating away after a save or a deletion.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const { t } = useLocalizer();
  const isDisabled = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const choice = await showDialog({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      choices: [{ value: 'discard', label: t('common.discard'), variant: 'danger' }],
      cancelLabel: t('common.keepEditing'),
    });
    return choice === 'discard';
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
