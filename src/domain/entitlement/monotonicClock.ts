/** The estimated server time at one reading of the device's clock. */
export interface ClockReading {
  serverTimeMs: number;
  deviceTimeMs: number;
}

/** Counts only forward steps of the device's clock, so turning it back gains no time. */
export function advanceClock(
  reading: ClockReading,
  deviceTimeMs: number,
): ClockReading {
  const elapsedMs = Math.max(0, deviceTimeMs - reading.deviceTimeMs);
  return { serverTimeMs: reading.serverTimeMs + elapsedMs, deviceTimeMs };
}
