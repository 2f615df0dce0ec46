import * as v from 'valibot';

import {
  NARRATIVE_FORMATS,
  type NarrativeDraft,
} from '../domain/narratives/draft';
import type { CollectionDefinition } from '../services/storage/collection';

const stringsSchema = v.array(v.string());

const reviewSchema = v.object({
  withheldSentences: v.array(
    v.object({
      text: v.string(),
      heading: v.nullable(v.string()),
      unsupportedTerms: stringsSchema,
    }),
  ),
  omittedValues: stringsSchema,
  modelName: v.string(),
});

export const NARRATIVE_DRAFTS: CollectionDefinition<NarrativeDraft> = {
  name: 'narrativeDraft',
  isEncrypted: true,
  schema: v.object({
    id: v.string(),
    userId: v.string(),
    notes: v.string(),
    format: v.picklist(NARRATIVE_FORMATS),
    narrative: v.string(),
    status: v.picklist(['draft', 'generated', 'edited']),
    createdAt: v.string(),
    maskOverrides: v.object({ masked: stringsSchema, unmasked: stringsSchema }),
    review: v.nullable(reviewSchema),
    isOutdated: v.boolean(),
  }),
};
