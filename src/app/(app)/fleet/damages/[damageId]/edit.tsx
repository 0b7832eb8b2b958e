import { useLocalSearchParams } from 'expo-router';

import { DamageFormScreen } from '@/components/damages/damage-form-screen';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { useAccount } from '@/lib/auth/use-account';
import { canEditDamage, useDamage } from '@/lib/damages/use-damages';

export default function EditDamageScreen() {
  const { damageId } = useLocalSearchParams<{ damageId: string }>();
  const accountId = useAccount().id;
  const damage = useDamage(damageId);
  if (!damage || !canEditDamage(damage, accountId)) return <MissingFleetScreen />;
  return <DamageFormScreen vehicle={damage.vehicle} damage={damage} />;
}
