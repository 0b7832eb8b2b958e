import { eq } from 'drizzle-orm';

import { customFields } from '@/lib/database/schema/vehicles';
import { useLocalQuery } from '@/lib/database/use-local-query';

import type { CustomField } from './custom-fields';

export function useCustomFields(vehicleId: string): CustomField[] {
  return useLocalQuery({
    key: ['customFields', vehicleId],
    tables: [customFields],
    read: (database) =>
      database
        .select()
        .from(customFields)
        .where(eq(customFields.vehicleId, vehicleId))
        .orderBy(customFields.createdAt, customFields.id)
        .all(),
  });
}
