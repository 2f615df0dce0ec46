import type {
  NarrativeRequest,
  NarrativeResponse,
} from '../../src/services/api/generated';
import type { Router } from './router';

/** Echoes the notes under one heading. */
export function addNarrativeRoutes(router: Router): void {
  router.route('POST /narrative', ({ body }): NarrativeResponse => ({
    narrative: `Subjective:\n${(body as NarrativeRequest).notes}`,
    withheldSentences: [],
    omittedValues: [],
    modelName: 'test-model',
  }));
}
