import { useLocalSearchParams } from 'expo-router';

import type { DateKey } from '@/domain/dateKey';
import { dateKeySchema } from '@/domain/schemas/fields';

/** Returns the `date` parameter of the route, or undefined if it is absent or invalid. */
export function useDateParam(): DateKey | undefined {
  return dateKeySchema.safeParse(useLocalSearchParams().date).data;
}
