import type { Session } from '@/domain/schemas/session';
import { AppText } from '@/shared/components/AppText';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

/** The outcome of a session. It is green if the session counts as completed. */
export function OutcomeLabel({ session }: { session: Session }) {
  const { t } = useLocalizer();
  return (
    <AppText
      variant="caption"
      weight="semibold"
      align="end"
      numberOfLines={1}
      adjustsFontSizeToFit
      color={session.state === 'completed' ? 'success' : 'secondary'}
    >
      {t(`history.outcome_${session.outcome}`)}
    </AppText>
  );
}
