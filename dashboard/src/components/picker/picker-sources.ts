import { listDriverRows, listVehicleRows, type NamedReference } from '@/lib/api/generated';
import { getVehicleName } from '@/lib/vehicles/names';
import type { RowPage } from '~/lib/use-paged-rows';
import { describeVehicle } from '~/lib/vehicle-labels';

const PAGE_SIZE = 100;

interface PickerOption extends NamedReference {
  detail: string;
}

export const PICKER_SOURCES = {
  async vehicles(search: string, offset: number): Promise<RowPage<PickerOption>> {
    const { data } = await listVehicleRows({ query: { search, offset, limit: PAGE_SIZE } });
    const rows = data.rows.map(({ id, vehicle }) => ({
      id,
      name: vehicle.plate ?? getVehicleName(vehicle),
      detail: describeVehicle(vehicle),
    }));
    return { ...data, rows };
  },
  async drivers(search: string, offset: number): Promise<RowPage<PickerOption>> {
    const { data } = await listDriverRows({ query: { search, offset, limit: PAGE_SIZE } });
    const rows = data.rows.map(({ id, name, email }) => ({
      id,
      name: name ?? email,
      detail: name ? email : '',
    }));
    return { ...data, rows };
  },
};

export type PickerSource = keyof typeof PICKER_SOURCES;

export async function fetchAllOptions(
  source: PickerSource,
  search: string,
): Promise<PickerOption[]> {
  const options: PickerOption[] = [];
  let page: RowPage<PickerOption>;
  do {
    page = await PICKER_SOURCES[source](search, options.length);
    options.push(...page.rows);
  } while (page.rows.length === PAGE_SIZE);
  return options;
}
