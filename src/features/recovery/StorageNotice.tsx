import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/shared/components/Banner';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { CONTENT_COLUMN_STYLE } from '@/shared/layouts/tabLayout';
import type { AppState } from '@/shared/store/appState';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

const NOTICES = {
  writeFailed: { actionLabelKey: 'common.retry', actionName: 'saveChanges' },
  historyFailed: { actionLabelKey: 'common.retry', actionName: 'loadHistory' },
  recordsSkipped: { actionLabelKey: 'common.confirm', actionName: 'dismissSkippedRecords' },
} as const;

function selectNoticeName(state: AppState): keyof typeof NOTICES | null {
  if (state.hasUnsavedChanges) return 'writeFailed';
  if (state.historyStatus === 'failed') return 'historyFailed';
  return state.hasSkippedRecords ? 'recordsSkipped' : null;
}

/** Reports the most urgent storage problem, above every screen. */
export function StorageNotice() {
  const { t } = useLocalizer();
  const actions = useActions();
  const insets = useSafeAreaInsets();
  const noticeName = useAppState(selectNoticeName);
  if (!noticeName) return null;
  const { actionLabelKey, actionName } = NOTICES[noticeName];
  return (
    <View style={[CONTENT_COLUMN_STYLE, { paddingTop: insets.top + 8, paddingBottom: 8 }]}>
      <Banner
        icon={TriangleAlert}
        message={t(`common.${noticeName}`)}
        action={{ label: t(actionLabelKey), onPress: () => actions[actionName]() }}
      />
    </View>
  );
}
