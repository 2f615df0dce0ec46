import type {
  AgencyChoice,
  AgencyCreation,
  LoginRequest,
} from '../../src/services/api/generated';
import type { Database } from './database';
import { HttpError, type Router } from './router';

export function addAccountRoutes(router: Router, database: Database): void {
  const normalizeEmail = (email: string) => email.trim().toLowerCase();
  const findUser = (email: string) =>
    [...database.users.values()].find(
      ({ account }) => account.email === normalizeEmail(email),
    );

  router.route('POST /auth/signup', ({ body }) => {
    const { email, password } = body as LoginRequest;
    if (findUser(email)) {
      throw new HttpError(409, 'email_taken');
    }
    return database.createSession(
      database.addUser(normalizeEmail(email), password),
    );
  });

  router.route('POST /auth/login', ({ body }) => {
    const { email, password } = body as LoginRequest;
    const user = findUser(email);
    if (user?.password !== password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return database.createSession(user.account);
  });

  router.route(
    'POST /auth/logout',
    ({ token = '' }) => void database.userIdsByToken.delete(token),
  );
  router.route('GET /account', (request) => database.authenticate(request));
  router.route(
    'DELETE /account',
    (request) => void database.users.delete(database.authenticate(request).id),
  );

  router.route('GET /account/membership', (request) => {
    const { id, agencyId } = database.authenticate(request);
    const admins = [...database.users.values()].filter(
      ({ account }) =>
        account.agencyId === agencyId && account.role === 'admin',
    );
    return { isLastAdmin: admins.length === 1 && admins[0]?.account.id === id };
  });

  router.route('GET /agencies', ({ query: { query = '' } }) =>
    [...database.agencies.values()]
      .filter(
        ({ name, isListed }) =>
          isListed && name.toLowerCase().includes(query.toLowerCase()),
      )
      .map(({ id, name, region }) => ({
        id,
        name,
        region,
        requiresJoinCode: false,
      })),
  );

  router.route('POST /agencies', (request) => {
    const { name, region } = request.body as AgencyCreation;
    const agency = database.addAgency(name, region, false);
    database.updateAccount(database.authenticate(request), {
      agencyId: agency.id,
      role: 'admin',
    });
    return agency;
  });

  router.route('PUT /account/agency', (request) => {
    const { agencyId, joinCode } = request.body as AgencyChoice;
    const agency = [...database.agencies.values()].find((candidate) =>
      joinCode
        ? candidate.joinCode === joinCode.toUpperCase()
        : candidate.isListed && candidate.id === agencyId,
    );
    if (!agency && agencyId !== null) {
      throw new HttpError(404, joinCode ? 'invalid_join_code' : 'not_found');
    }
    return database.updateAccount(database.authenticate(request), {
      agencyId: agency?.id ?? null,
      role: 'provider',
    });
  });
}
