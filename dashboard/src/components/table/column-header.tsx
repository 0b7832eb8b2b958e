import { Icon } from '~/components/ui/icon';
import type { SortOrder } from '~/lib/use-table';

import type { Column } from './column';

const SORT_ICONS = {
  ascending: 'arrow-up',
  descending: 'arrow-down',
  none: 'chevrons-up-down',
} as const;

export interface Sorting<Sort> {
  order: SortOrder<Sort>;
  setOrder(order: SortOrder<Sort>): void;
}

interface ColumnHeaderProps<Row, Sort> {
  column: Column<Row, Sort>;
  sorting?: Sorting<Sort>;
}

export function ColumnHeader<Row, Sort>({ column, sorting }: ColumnHeaderProps<Row, Sort>) {
  const { title, sort, width, isNumeric = false } = column;
  const cellProps = { scope: 'col', style: { width }, 'data-numeric': isNumeric };
  if (!sort || !sorting) return <th {...cellProps}>{title}</th>;

  const { order, setOrder } = sorting;
  const isSorted = order.sort === sort;
  const activeDirection = order.isDescending ? 'descending' : 'ascending';
  const direction = isSorted ? activeDirection : 'none';
  return (
    <th {...cellProps} aria-sort={direction}>
      <button
        type="button"
        onClick={() => setOrder({ sort, isDescending: isSorted ? !order.isDescending : isNumeric })}
      >
        {title}
        <Icon name={SORT_ICONS[direction]} />
      </button>
    </th>
  );
}
