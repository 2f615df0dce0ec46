export interface RowProblem {
  rowNumber: number;
  message: string;
}

export interface RowChange {
  rowNumber: number;
  action: 'create' | 'update';
  title: string;
  detail: string;
}

/** The counts cover the whole file; the lists may be truncated. */
export interface CsvReport {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  errorCount: number;
  warningCount: number;
  changes: RowChange[];
  errors: RowProblem[];
  warnings: RowProblem[];
  ignoredHeaders: string[];
}
