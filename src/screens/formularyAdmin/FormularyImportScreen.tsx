import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormularyImport } from '../../hooks/useFormularyAdmin';
import { CsvImportScreen } from '../shared/CsvImportScreen';

export function FormularyImportScreen() {
  const { t } = useTranslation();
  const csvImport = useFormularyImport(useNavigation().goBack);
  return (
    <CsvImportScreen
      title={t('formulary.import.title')}
      introduction={t('formulary.import.introduction', { returnObjects: true })}
      csvImport={csvImport}
    />
  );
}
