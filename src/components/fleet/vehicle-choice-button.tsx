import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { OptionList } from '@/components/ui/option-list';
import { SearchField } from '@/components/ui/search-field';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import { Text } from '@/components/ui/text';
import { buildVehicleOption, searchVehicles, useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import { useLocale } from '@/lib/i18n/use-locale';
import { MIN_SEARCHABLE_COUNT } from '@/lib/search';

import { AddFleetVehicleButton } from './add-fleet-vehicle-button';

// The dialog's list is not virtualized.
const PAGE_SIZE = 30;

interface VehicleChoiceButtonProps {
  label: string;
  /** Without it, the user chooses among the fleet's vehicles first. */
  vehicleId: string | undefined;
  pathname: '/fleet/trips/new' | '/fleet/damages/new';
}

export function VehicleChoiceButton({ label, vehicleId, pathname }: VehicleChoiceButtonProps) {
  const { t } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const vehicles = useFleetVehicles();
  const matches = searchVehicles(vehicles, query);
  const onlyVehicleId = vehicleId ?? (vehicles.length === 1 ? vehicles[0]?.id : undefined);

  function openForm(selectedId: string) {
    setIsDialogOpen(false);
    router.push({ pathname, params: { vehicleId: selectedId } });
  }

  if (vehicles.length === 0) return <AddFleetVehicleButton />;
  return (
    <>
      <Button
        label={label}
        icon={Plus}
        onPress={() => (onlyVehicleId ? openForm(onlyVehicleId) : setIsDialogOpen(true))}
      />
      {isDialogOpen && (
        <Dialog title={label} onClose={() => setIsDialogOpen(false)}>
          {vehicles.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField initialQuery={query} onSearch={setQuery} />
          )}
          <OptionList
            options={matches.slice(0, visibleCount).map(buildVehicleOption)}
            value={null}
            onChange={openForm}
          />
          {matches.length === 0 && <Text tone="muted">{t('common.noMatches')}</Text>}
          {matches.length > visibleCount && (
            <ShowMoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
          )}
        </Dialog>
      )}
    </>
  );
}
