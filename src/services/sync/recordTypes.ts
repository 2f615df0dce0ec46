import type { PutRecordData, SyncPage } from '../api/generated';

export type Change = SyncPage['changes'][number];
export type RecordType = Change['type'];
type RecordsByType = {
  [Variant in Change as Variant['type']]: NonNullable<Variant['record']>;
};
export type RecordOf<Type extends RecordType> = RecordsByType[Type];

/** The types that the user edits, through the edit queue. */
export type UserRecordType = PutRecordData['path']['type'];
export type UserChange = Extract<Change, { type: UserRecordType }>;
export type FieldsOf<Type extends UserRecordType> = Omit<
  RecordOf<Type>,
  'id' | 'updatedAt'
>;

export type RecordLists = { [Type in RecordType]: readonly RecordOf<Type>[] };

export const EMPTY_RECORD_LISTS: RecordLists = {
  account: [],
  agency: [],
  protocol: [],
  medication: [],
  hospital: [],
  shift: [],
  job: [],
  paySettings: [],
  certification: [],
  ceEntry: [],
};

/** The types that an agency change replaces. */
export const AGENCY_RECORD_TYPES: readonly RecordType[] = [
  'agency',
  'protocol',
  'medication',
  'hospital',
];
