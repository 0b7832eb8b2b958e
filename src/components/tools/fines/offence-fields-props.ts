import type { Control } from 'react-hook-form';

import type { OffenceValues } from '@/lib/tools/fines/forms';
import type { Offence } from '@/lib/tools/fines/offences';

export interface OffenceFieldsProps {
  control: Control<OffenceValues, unknown, Offence>;
  values: OffenceValues;
}
