import { randomUUID } from 'node:crypto';

import type { RecordOf } from '../../src/services/sync/recordTypes';
import { splitAtHeadings } from '../support/splitAtHeadings';

type Protocol = RecordOf<'protocol'>;

const SEIZURES_BODY = `## Assessment

Check blood glucose.

## Treatment

1. Give **midazolam 0.2 mg/kg IM**, maximum 10 mg.
`;

/** A verified protocol with one section for each heading; `## Treatment` has the anchor `treatment`. */
export function createProtocol(overrides: Partial<Protocol> = {}): Protocol {
  const bodyMd = overrides.bodyMd ?? SEIZURES_BODY;
  return {
    id: randomUUID(),
    agencyId: randomUUID(),
    category: 'Neurological',
    title: 'Seizures',
    bodyMd,
    sections: splitAtHeadings(bodyMd),
    originalPages: [],
    status: 'verified',
    version: 1,
    verifiedBy: 'admin@jumpbag.example',
    verifiedAt: '2026-03-04T12:00:00Z',
    updatedAt: '2026-03-04T12:00:00Z',
    ...overrides,
  };
}

export function createDraftProtocol(
  overrides: Partial<Protocol> = {},
): Protocol {
  return createProtocol({
    status: 'draft',
    version: 0,
    verifiedBy: null,
    verifiedAt: null,
    ...overrides,
  });
}
