import { createContext, use } from 'react';

/** Short warnings about prefilled values, by field name. */
export const FieldWarningsContext = createContext<Partial<Record<string, string>>>({});

/** A field's warning disappears once the user has changed its value. */
export function useFieldWarning(name: string, isDirty: boolean): string | undefined {
  const warnings = use(FieldWarningsContext);
  return isDirty ? undefined : warnings[name];
}
