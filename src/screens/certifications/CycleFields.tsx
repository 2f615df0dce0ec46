import { useTranslation } from 'react-i18next';

import { DateFields } from '../shared/DateFields';

export function CycleFields() {
  const { t } = useTranslation();
  return (
    <>
      <DateFields
        fields={[
          {
            name: 'issuedOn',
            label: t('certifications.fields.issuedOn'),
            hint: t('certifications.fields.issuedOnHint'),
            isClearable: true,
          },
        ]}
      />
      <DateFields
        fields={[
          { name: 'expiresOn', label: t('certifications.fields.expiresOn') },
        ]}
      />
    </>
  );
}
