import type { ReactNode } from 'react';

export interface Column<Row, Sort = never> {
  title: string;
  sort?: Sort;
  /** In pixels. Columns without a width share the rest. */
  width?: number;
  /** Aligns to the right, and sorts in descending order first. */
  isNumeric?: boolean;
  renderCell(row: Row): ReactNode;
}
