import { sumBy } from '@/lib/sum-by';

import type { Column } from './column';
import { ColumnHeader, type Sorting } from './column-header';

const MIN_FLEXIBLE_WIDTH = 144;

export interface DataTableProps<Row, Sort> {
  label: string;
  columns: Column<Row, Sort>[];
  rows: Row[];
  sorting?: Sorting<Sort>;
  /** Turns the first cell into a button that covers its row. */
  onOpenRow?(row: NoInfer<Row>): void;
}

export function DataTable<Row extends { id: string }, Sort>({
  label,
  columns,
  rows,
  sorting,
  onOpenRow,
}: DataTableProps<Row, Sort>) {
  const minWidth = sumBy(columns, (column) => column.width ?? MIN_FLEXIBLE_WIDTH);
  return (
    <div className="table-scroller">
      <table aria-label={label} style={{ minWidth }}>
        <thead>
          <tr>
            {columns.map((column) => (
              <ColumnHeader key={column.title} column={column} sorting={sorting} />
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id}>
              {columns.map((column, index) => (
                <td key={column.title} data-numeric={column.isNumeric}>
                  {index === 0 && onOpenRow ? (
                    <button type="button" className="row-button" onClick={() => onOpenRow(row)}>
                      {column.renderCell(row)}
                    </button>
                  ) : (
                    (column.renderCell(row) ?? <span className="muted">–</span>)
                  )}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
