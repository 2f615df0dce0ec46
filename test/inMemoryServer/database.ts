import { randomUUID } from 'node:crypto';

import type { AuthResponse } from '../../src/services/api/generated';
import type {
  Change,
  RecordOf,
  RecordType,
} from '../../src/services/sync/recordTypes';
import { HttpError, type Request } from './router';

const TRIAL_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

type Account = RecordOf<'account'>;

interface ChangeRow {
  scopeId: string;
  revision: number;
  change: Change;
  /** The stamp of a user's edit or deletion. */
  updatedAt?: string;
}

export class Database {
  readonly users = new Map<string, { account: Account; password: string }>();
  readonly agencies = new Map<
    string,
    RecordOf<'agency'> & { joinCode: string; isListed: boolean }
  >();
  readonly userIdsByToken = new Map<string, string>();
  readonly changes = new Map<string, ChangeRow>();
  /** Server time minus the test's clock. */
  clockOffsetMs = 0;

  private revision = 0;

  getTime(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  publish<Type extends RecordType>(
    scopeId: string,
    type: Type,
    id: string,
    record: RecordOf<Type> | null,
    updatedAt?: string,
  ): void {
    this.revision += 1;
    const change = { type, id, record } as Change;
    this.changes.set(`${scopeId}:${type}:${id}`, {
      scopeId,
      revision: this.revision,
      change,
      updatedAt,
    });
  }

  addAgency(
    name: string,
    region: string,
    isListed: boolean,
    medicalControlPhone: string | null = null,
  ) {
    const record = { id: randomUUID(), name, region, medicalControlPhone };
    const agency = {
      ...record,
      joinCode: randomUUID().slice(0, 8).toUpperCase(),
      isListed,
    };
    this.agencies.set(agency.id, agency);
    this.publish(agency.id, 'agency', agency.id, record);
    return agency;
  }

  addUser(
    email: string,
    password: string,
    fields: Partial<Account> = {},
  ): Account {
    const now = this.getTime();
    const account: Account = {
      id: randomUUID(),
      email,
      agencyId: null,
      role: 'provider',
      createdAt: now.toISOString(),
      trialEndsAt: new Date(now.getTime() + TRIAL_DURATION_MS).toISOString(),
    };
    this.users.set(account.id, { account, password });
    return this.updateAccount(account, fields);
  }

  updateAccount(account: Account, fields: Partial<Account>): Account {
    Object.assign(account, fields);
    this.publish(account.id, 'account', account.id, { ...account });
    return account;
  }

  createSession(account: Account): AuthResponse {
    const token = randomUUID();
    this.userIdsByToken.set(token, account.id);
    return { token, user: account };
  }

  authenticate({ token }: Pick<Request, 'token'>): Account {
    const userId = this.userIdsByToken.get(token ?? '');
    const user = this.users.get(userId ?? '');
    if (!user) {
      throw new HttpError(401, userId ? 'account_deleted' : 'unauthorized');
    }
    return user.account;
  }
}
