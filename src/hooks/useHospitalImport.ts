import { useState } from 'react';

import {
  type ExcludedGroup,
  getHospitalTemplate,
  type HospitalImportReport,
} from '../services/api/generated';
import { useSession } from '../store/contexts';
import { useCsvImport } from './useCsvImport';

export interface HospitalImportOptions {
  state?: string;
  county: string[];
  include: ExcludedGroup[];
}

const DEFAULT_OPTIONS: HospitalImportOptions = { county: [], include: [] };

export function useHospitalImport(onImported: () => void) {
  const { syncEngine } = useSession();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const csvImport = useCsvImport<HospitalImportReport>({
    path: '/hospitals/import',
    parameters: Object.entries(options).flatMap(([name, values = []]) =>
      [values].flat().map((value): [string, string] => [name, value]),
    ),
    getTemplate: getHospitalTemplate,
    onFileChosen: () => setOptions(DEFAULT_OPTIONS),
    onImported() {
      void syncEngine.sync();
      onImported();
    },
  });
  return { ...csvImport, options, setOptions };
}
