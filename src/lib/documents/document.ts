/** The content of a shared PDF or message. All strings are plain text. */
export interface ShareableDocument {
  title: string;
  subtitle?: string;
  /** A drawing beside the title. */
  headerSvg?: string;
  blocks: DocumentBlock[];
}

export interface LabelledValue {
  label: string;
  value: string;
}

export interface OptionalLabelledValue {
  label: string;
  value: string | null | undefined;
}

interface TableColumn {
  label: string;
  /** A number is right-aligned; a number and a short text do not wrap. */
  content: 'text' | 'shortText' | 'number';
}

export interface TableBlock {
  type: 'table';
  columns: TableColumn[];
  rows: string[][];
  /** One for each row, shown in small type below it. */
  rowNotes?: string[];
  totalRow?: string[];
}

export type DocumentBlock =
  | { type: 'heading' | 'paragraph' | 'notice'; text: string }
  | { type: 'figures' | 'facts'; items: LabelledValue[] }
  | { type: 'list'; items: string[] }
  | { type: 'images'; dataUris: string[] }
  | TableBlock;
