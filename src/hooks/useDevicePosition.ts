import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isPositionStale, selectPosition } from '../domain/hospitals/position';
import type { LocationAccess } from '../services/device/location';
import { getPositionWithTimeout } from '../services/positionTimeout';
import { useServices } from '../store/contexts';
import { useNow } from './useNow';

const CHECK_INTERVAL_MS = 5_000;
const ACCESS_KEY = ['location', 'access'];

/** Why there is no position. */
export type LocationProblem =
  Exclude<LocationAccess, 'granted'> | 'locating' | 'failed';

/** Reads the position only while `isEnabled`, and never prompts by itself. */
export function useDevicePosition(isEnabled: boolean) {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const nowMs = useNow(CHECK_INTERVAL_MS);

  const access = useQuery({
    queryKey: ACCESS_KEY,
    queryFn: () => location.getAccess(),
    enabled: false,
  });
  const lastKnown = useQuery({
    queryKey: ['location', 'lastKnown'],
    queryFn: () => location.getLastKnownPosition(),
    enabled: false,
  });
  const current = useQuery({
    queryKey: ['location', 'current'],
    queryFn: () => getPositionWithTimeout(location),
    enabled: false,
  });
  const { refetch: refetchAccess } = access;
  const { refetch: refetchLastKnown } = lastKnown;
  const { refetch: refetchCurrent } = current;

  const isGranted = access.data === 'granted';
  const needsPosition =
    isGranted && (!current.data || isPositionStale(current.data, nowMs));

  // `nowMs` also changes on foreground, which covers a return from the settings.
  useEffect(() => {
    if (isEnabled) {
      void refetchAccess({ cancelRefetch: false });
    }
  }, [isEnabled, nowMs, refetchAccess]);
  useEffect(() => {
    if (isEnabled && needsPosition) {
      void refetchLastKnown({ cancelRefetch: false });
      void refetchCurrent({ cancelRefetch: false });
    }
  }, [isEnabled, needsPosition, nowMs, refetchLastKnown, refetchCurrent]);

  function getProblem(): LocationProblem {
    if (access.data && access.data !== 'granted') {
      return access.data;
    }
    const hasFailed = current.errorUpdatedAt > current.dataUpdatedAt;
    return hasFailed || access.isError ? 'failed' : 'locating';
  }

  /** Takes the step that can remove the problem. */
  async function resolveProblem(): Promise<void> {
    if (access.data === 'blocked' || access.data === 'servicesOff') {
      await location.openSettings(access.data);
    } else if (isGranted) {
      await queryClient.resetQueries({ queryKey: ['location', 'current'] });
      await refetchCurrent();
    } else {
      queryClient.setQueryData(ACCESS_KEY, await location.requestAccess());
    }
  }

  return {
    position: isGranted
      ? selectPosition([current.data, lastKnown.data], nowMs)
      : null,
    problem: getProblem(),
    resolveProblem,
    nowMs,
  };
}

export type DevicePosition = ReturnType<typeof useDevicePosition>;
