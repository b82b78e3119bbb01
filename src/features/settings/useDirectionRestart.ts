import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { isRtlLanguage } from '@/shared/i18n/textDirection';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useRuntime } from '@/shared/store/RuntimeContext';

/** Compares the direction of the language with that of the running process. */
export function useDirectionRestart() {
  const { actions, services } = useRuntime();
  const { t, language } = useLocalizer();
  const { showToast } = useOverlays();
  const isLanguageRtl = isRtlLanguage(language);

  /** Does not restart while a write is failing, since that would lose the unsaved changes. */
  async function saveAndRestart(): Promise<void> {
    if (!(await actions.saveChanges())) {
      showToast({ message: t('settings.restartUnsaved') });
      return;
    }
    await services.layoutDirection
      .restartApp()
      .catch(() => showToast({ message: t('settings.restartFailed') }));
  }

  return {
    isLanguageRtl,
    isRestartNeeded: isLanguageRtl !== services.layoutDirection.isRtl,
    saveAndRestart,
  };
}
