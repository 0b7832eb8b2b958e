import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { QueryView } from '~/components/ui/query-view';
import { useLocale } from '~/lib/preferences';

import { PICKER_SOURCES, type PickerSource } from './picker-sources';

interface PickerOptionsProps {
  source: PickerSource;
  search: string;
  selectedIds: string[];
  onToggle(id: string): void;
}

export function PickerOptions({ source, search, selectedIds, onToggle }: PickerOptionsProps) {
  const { t } = useLocale();
  const result = useQuery({
    queryKey: ['options', source, search],
    queryFn: () => PICKER_SOURCES[source](search, 0),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryView result={result} skeletonHeights={[144]}>
      {({ rows, totalCount }) => (
        <div className="picker-options">
          {rows.map(({ id, name, detail }) => (
            <label key={id} className="row">
              <input
                type="checkbox"
                checked={selectedIds.includes(id)}
                onChange={() => onToggle(id)}
              />
              <span className="grow">{name}</span>
              <small>{detail}</small>
            </label>
          ))}
          {totalCount === 0 && <p className="muted">{t('dashboard.table.noMatch')}</p>}
          {totalCount > rows.length && (
            <p className="muted">{t('dashboard.picker.searchForMore')}</p>
          )}
        </div>
      )}
    </QueryView>
  );
}
