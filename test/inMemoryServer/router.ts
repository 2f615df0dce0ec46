export interface Request {
  method: string;
  path: string;
  query: Record<string, string>;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  /** Parsed JSON, or the text of an upload. */
  body: unknown;
  token: string | undefined;
}

export interface Response {
  status: number;
  body: unknown;
}

/** Returns the body of a 200 response, returns nothing for 204, or throws an HttpError. */
export type Handler = (request: Request) => unknown;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message = code,
  ) {
    super(message);
  }
}

export class Router {
  /** Every request received, oldest first. */
  readonly requests: Request[] = [];

  private readonly handlers = new Map<string, Handler>();

  /** Handles a route such as `PUT /records/:type/:id`. Of two that match, the later wins. */
  route(pattern: string, handler: Handler): void {
    this.handlers.set(pattern, handler);
  }

  /** Makes a route answer with an error. */
  failRoute(pattern: string, status: number, code: string): void {
    this.route(pattern, () => {
      throw new HttpError(status, code);
    });
  }

  async handle(
    method: string,
    url: string,
    authorization: string | undefined,
    body: unknown,
  ): Promise<Response> {
    const { pathname: path, searchParams } = new URL(url);
    try {
      const { handler, params } = this.matchRoute(`${method} ${path}`);
      const token = authorization?.replace('Bearer ', '');
      const request = {
        method,
        path,
        query: Object.fromEntries(searchParams),
        params,
        body,
        token,
      };
      this.requests.push(request);
      const result = await handler(request);
      return result === undefined
        ? { status: 204, body: '' }
        : { status: 200, body: result };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      return {
        status: error.status,
        body: { code: error.code, message: error.message },
      };
    }
  }

  private matchRoute(requestLine: string) {
    for (const [pattern, handler] of [...this.handlers].reverse()) {
      const match = new RegExp(
        `^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
      ).exec(requestLine);
      if (match) {
        return { handler, params: { ...match.groups } };
      }
    }
    throw new HttpError(404, 'not_found', `No route matches ${requestLine}`);
  }
}
