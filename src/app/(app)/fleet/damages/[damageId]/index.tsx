import { useLocalSearchParams } from 'expo-router';

import { DamageDetailScreen } from '@/components/damages/damage-detail-screen';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { useDamage } from '@/lib/damages/use-damages';

export default function DamageScreen() {
  const { damageId } = useLocalSearchParams<{ damageId: string }>();
  const damage = useDamage(damageId);
  if (!damage) return <MissingFleetScreen />;
  return <DamageDetailScreen damage={damage} />;
}
