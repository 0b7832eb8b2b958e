import { z } from 'zod';

import { createEmailSchema, createTextSchema, makeOptional } from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

export const MEMBER_ROLES = ['driver', 'admin'] as const;

export function createInvitationSchema(locale: Locale) {
  return z.object({
    email: createEmailSchema(locale),
    name: makeOptional(createTextSchema(locale)),
    role: z.enum(MEMBER_ROLES),
    vehicleIds: z.array(z.string()),
  });
}

export type InvitationInput = z.input<ReturnType<typeof createInvitationSchema>>;
export type InvitationValues = z.output<ReturnType<typeof createInvitationSchema>>;

export const EMPTY_INVITATION: InvitationInput = {
  email: '',
  name: '',
  role: 'driver',
  vehicleIds: [],
};
