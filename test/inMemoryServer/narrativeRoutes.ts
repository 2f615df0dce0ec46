import type { Database } from './database';
import type { Router } from './router';

export function addNarrativeRoutes(
  _router: Router,
  _database: Database,
): void {}
