import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { DeleteDataSheet } from '@/features/backup/DeleteDataSheet';
import { RowGroup } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ListRow } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';

export function DataSection() {
  const { t } = useLocalizer();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <>
      <GroupHeading title={t('settings.dataSection')} />
      <RowGroup>
        <ListRow
          icon={Archive}
          label={t('backup.title')}
          hint={t('backup.titleHint')}
          onPress={() => router.navigate(routes.backup)}
        />
        <ListRow
          icon={Trash}
          label={t('backup.deleteAll')}
          isDestructive
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && <DeleteDataSheet onClose={() => setIsConfirmingDeletion(false)} />}
    </>
  );
}
