import { useLocalSearchParams } from 'expo-router';

import type { DateKey } from '@/domain/dateKey';
import { dateKeySchema } from '@/domain/schemas/fields';
import { routes } from '@/shared/navigation/routes';

/** The paths that only the Plan screens open. */
export const planRoutes = {
  calendar: (date: DateKey) => `${routes.plan}?date=${date}`,
  newSession: (date: DateKey) => `/planned-session/new?date=${date}`,
  editSession: (plannedSessionId: string) =>
    `/planned-session/${encodeURIComponent(plannedSessionId)}`,
};

/** Returns the `date` parameter of the route, or undefined if it is absent or invalid. */
export function useDateParam(): DateKey | undefined {
  return dateKeySchema.safeParse(useLocalSearchParams().date).data;
}
