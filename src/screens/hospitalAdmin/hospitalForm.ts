import type { UseFormReturn } from 'react-hook-form';
import { boolean, type InferType, number, object, string } from 'yup';

import { parseCoordinates } from '../../domain/hospitals/coordinatesInput';
import { EMPTY_FILTER } from '../../domain/hospitals/filter';
import { STROKE_LEVELS } from '../../domain/hospitals/types';
import { i18n } from '../../localization/i18n';
import type {
  HospitalFields,
  HospitalRecord,
} from '../../services/api/generated';
import { vHospitalRecord } from '../../services/api/generated/valibot.gen';
import { phoneRule } from '../shared/phoneRule';

export const FACILITY_KINDS = vHospitalRecord.entries.facilityKind.options;
export const OPENING_STATUSES = vHospitalRecord.entries.openingStatus.options;

export const hospitalSchema = object({
  name: string().trim().required(i18n.t('common.required')),
  address: string().trim().defined(),
  phone: phoneRule,
  coordinates: string()
    .defined()
    .test({
      message: i18n.t('hospitals.editor.invalidCoordinates'),
      test: (text) => parseCoordinates(text) !== null,
    }),
  traumaLevel: number().nullable().defined(),
  pediatricTraumaLevel: number().nullable().defined(),
  strokeLevel: string().oneOf(STROKE_LEVELS).defined(),
  stemi: boolean().defined(),
  pediatric: boolean().defined(),
  burn: boolean().defined(),
  ob: boolean().defined(),
  helipad: boolean().defined(),
  facilityKind: string().oneOf(FACILITY_KINDS).defined(),
  openingStatus: string().oneOf(OPENING_STATUSES).defined(),
});

export type HospitalValues = InferType<typeof hospitalSchema>;
export type HospitalForm = UseFormReturn<HospitalValues>;

const NEW_HOSPITAL_VALUES: HospitalValues = {
  ...EMPTY_FILTER,
  name: '',
  address: '',
  phone: '',
  coordinates: '',
  facilityKind: 'acuteCare',
  openingStatus: 'open',
};

export function toFormValues(hospital?: HospitalRecord): HospitalValues {
  if (!hospital) {
    return NEW_HOSPITAL_VALUES;
  }
  const coordinates = `${hospital.lat}, ${hospital.lng}`;
  return hospitalSchema.cast(
    { ...hospital, coordinates },
    { stripUnknown: true },
  );
}

export function toHospitalFields({
  coordinates,
  ...fields
}: HospitalValues): HospitalFields {
  const position = parseCoordinates(coordinates);
  if (!position) {
    throw new Error(`coordinates "${coordinates}" did not pass validation`);
  }
  return { ...fields, ...position };
}
