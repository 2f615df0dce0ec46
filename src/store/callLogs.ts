import * as v from 'valibot';

import type { CallLog } from '../domain/callLog/callLog';
import { DOSE_UNITS } from '../domain/dosing/formulary';
import type { CollectionDefinition } from '../services/storage/collection';

const entrySchema = v.object({
  id: v.string(),
  givenAtMs: v.number(),
  medicationName: v.string(),
  amount: v.pipe(v.string(), v.decimal()),
  unit: v.picklist(DOSE_UNITS),
  isInfusion: v.boolean(),
  route: v.string(),
});

export const CALL_LOGS: CollectionDefinition<CallLog> = {
  name: 'callLog',
  isEncrypted: true,
  schema: v.object({
    id: v.string(),
    isClosed: v.boolean(),
    entries: v.array(entrySchema),
  }),
};
