import type { RecordOf } from '../../src/services/sync/recordTypes';
import { addAccountRoutes } from './accountRoutes';
import { addAssistantRoutes } from './assistantRoutes';
import { addBillingRoutes } from './billingRoutes';
import { Database } from './database';
import { addNarrativeRoutes } from './narrativeRoutes';
import { Router } from './router';
import { addSyncRoutes } from './syncRoutes';

export const PASSWORD = 'correct horse';

type ReferenceType = 'protocol' | 'medication' | 'hospital';

/** A stand-in for the API, with one listed agency, its provider and its admin. */
export class InMemoryServer extends Router {
  readonly database = new Database();
  readonly agency = this.database.addAgency(
    'Test County EMS',
    'Oregon',
    true,
    '541-555-0100',
  );
  readonly provider = this.database.addUser(
    'provider@jumpbag.example',
    PASSWORD,
    { agencyId: this.agency.id },
  );
  readonly admin = this.database.addUser('admin@jumpbag.example', PASSWORD, {
    agencyId: this.agency.id,
    role: 'admin',
  });

  constructor() {
    super();
    for (const addRoutes of [
      addAccountRoutes,
      addBillingRoutes,
      addSyncRoutes,
      addAssistantRoutes,
      addNarrativeRoutes,
    ]) {
      addRoutes(this, this.database);
    }
  }

  /** Makes records visible to the agency's members at their next sync. */
  publish<Type extends ReferenceType>(
    type: Type,
    ...records: RecordOf<Type>[]
  ): void {
    for (const record of records) {
      this.database.publish(this.agency.id, type, record.id, record);
    }
  }

  unpublish(type: ReferenceType, id: string): void {
    this.database.publish(this.agency.id, type, id, null);
  }
}
