import { i18n } from '../../localization/i18n';
import { formatTraumaLevel } from '../shared/hospitalLabels';
import { hospitalSchema, type HospitalValues } from './hospitalForm';

export type FieldName = keyof HospitalValues;

export function getFieldLabel(name: FieldName): string {
  return i18n.t(`hospitals.editor.fields.${name}`);
}

export function formatFieldValue(
  values: HospitalValues,
  name: FieldName,
): string {
  switch (name) {
    case 'traumaLevel':
    case 'pediatricTraumaLevel':
      return formatTraumaLevel(values[name]);
    case 'strokeLevel':
      return i18n.t(`hospitals.strokeLevels.${values[name]}`);
    case 'facilityKind':
      return i18n.t(`hospitals.facilityKinds.${values[name]}`);
    case 'openingStatus':
      return i18n.t(`hospitals.openingStatuses.${values[name]}`);
  }
  const value = values[name];
  return typeof value === 'boolean'
    ? i18n.t(value ? 'hospitals.editor.yes' : 'hospitals.editor.no')
    : value || i18n.t('hospitals.none');
}

/** One line for each field of `next` that differs from `previous`. */
export function describeChanges(
  previous: HospitalValues,
  next: HospitalValues,
): string[] {
  return (Object.keys(hospitalSchema.fields) as FieldName[])
    .filter((name) => previous[name] !== next[name])
    .map((name) =>
      i18n.t('hospitals.editor.conflict.savedValue', {
        label: getFieldLabel(name),
        value: formatFieldValue(next, name),
      }),
    );
}
