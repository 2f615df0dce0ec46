import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHospitalImport } from '../../hooks/useHospitalImport';
import { CsvImportScreen } from '../shared/CsvImportScreen';
import { ImportOptions } from './ImportOptions';

export function HospitalImportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const csvImport = useHospitalImport(navigation.goBack);
  return (
    <CsvImportScreen
      title={t('hospitals.admin.import')}
      introduction={{
        title: t('hospitals.import.introTitle'),
        message: t('hospitals.import.introMessage'),
      }}
      csvImport={csvImport}>
      {csvImport.report && (
        <ImportOptions
          report={csvImport.report}
          options={csvImport.options}
          onChange={csvImport.setOptions}
        />
      )}
    </CsvImportScreen>
  );
}
