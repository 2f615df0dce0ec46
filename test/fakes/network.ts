import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { SocketHandlers } from '../../src/services/device/network';
import type { Router } from '../inMemoryServer/router';
import type { FakeTransfer } from './files';

/** One device's connection to an in-memory server. */
export function createFakeNetwork(server: Router) {
  const listeners = new Set<(isOnline: boolean) => void>();
  const sockets = new Set<SocketHandlers>();
  let isOnline = true;

  const adapter: AxiosAdapter = async (config) => {
    if (!isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const { status, body } = await server.handle(
      config.method?.toUpperCase() ?? 'GET',
      axios.getUri(config),
      config.headers.get('Authorization')?.toString(),
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    );
    if (network.isDroppingResponses) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const response = {
      status,
      statusText: '',
      data: JSON.stringify(body),
      headers: {},
      config,
    };
    if (status >= 400) {
      throw new AxiosError(
        `HTTP status ${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    }
    return response;
  };

  const network = {
    adapter,
    sockets,
    /** While true, the server handles each request and its response is lost. */
    isDroppingResponses: false,
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    openSocket(_url: string, handlers: SocketHandlers) {
      sockets.add(handlers);
      return () => void sockets.delete(handlers);
    },
    async transferFile({ method, url, headers, body }: FakeTransfer) {
      if (!isOnline) {
        throw new Error(`The device is offline for ${url}`);
      }
      const response = await server.handle(
        method,
        url,
        headers.Authorization,
        body,
      );
      return {
        status: response.status,
        body:
          typeof response.body === 'string'
            ? response.body
            : JSON.stringify(response.body),
      };
    },
  };
  return network;
}
