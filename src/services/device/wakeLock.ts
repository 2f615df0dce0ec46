import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface WakeLockService {
  acquire(tag: string): Promise<void>;
  release(tag: string): Promise<void>;
}

export const deviceWakeLock: WakeLockService = {
  acquire: activateKeepAwakeAsync,
  release: deactivateKeepAwake,
};
