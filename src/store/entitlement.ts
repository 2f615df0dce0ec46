import * as v from 'valibot';

import { vEntitlement } from '../services/api/generated/valibot.gen';

export const ENTITLEMENT = {
  name: 'entitlement',
  schema: v.nullable(
    v.object({
      entitlement: vEntitlement,
      clock: v.object({ serverTimeMs: v.number(), deviceTimeMs: v.number() }),
    }),
  ),
  defaultValue: null,
};
