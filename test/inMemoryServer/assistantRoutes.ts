import type { Database } from './database';
import type { Router } from './router';

export function addAssistantRoutes(
  _router: Router,
  _database: Database,
): void {}
