import { useState } from 'react';

import { Field } from '@/components/ui/field';
import { List } from '@/components/ui/list';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import type { ParkingSpot } from '@/lib/database/schema/parking';
import { useLocale } from '@/lib/i18n/use-locale';
import { openFindScreen } from '@/lib/parking/navigation';

import { SpotRow } from './spot-row';

const INITIAL_ROW_COUNT = 3;

export function OtherSpotList({ spots }: { spots: ParkingSpot[] }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSpots = isExpanded ? spots : spots.slice(0, INITIAL_ROW_COUNT);
  return (
    <>
      <Field label={t('parking.otherSpots')}>
        <List bordered>
          {visibleSpots.map((spot) => (
            <SpotRow
              key={spot.id}
              spot={spot}
              title={spot.note || t('parking.spot')}
              onPress={() => openFindScreen(spot.vehicleId)}
            />
          ))}
        </List>
      </Field>
      {spots.length > visibleSpots.length && (
        <ShowMoreButton variant="plain" compact onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
