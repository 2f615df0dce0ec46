export interface Coordinates {
  lat: number;
  lng: number;
}

/** Ordered from the least to the most capable. */
export const STROKE_LEVELS = [
  'none',
  'ready',
  'primary',
  'thrombectomy',
  'comprehensive',
] as const;

export type StrokeLevel = (typeof STROKE_LEVELS)[number];

export interface Capabilities {
  /** 1 is the most capable level and 5 the least. */
  traumaLevel: number | null;
  pediatricTraumaLevel: number | null;
  strokeLevel: StrokeLevel;
  stemi: boolean;
  pediatric: boolean;
  burn: boolean;
  ob: boolean;
  helipad: boolean;
}

export interface Hospital extends Coordinates, Capabilities {
  id: string;
  name: string;
  phone: string;
  address: string;
  facilityKind: 'acuteCare' | 'psychiatric' | 'rehabilitation' | 'longTermCare';
  openingStatus: 'open' | 'limitedHours' | 'closed';
  diversionNote: string;
  diversionExpiresAt: string | null;
  updatedAt: string;
}

export interface Position extends Coordinates {
  /** Radius of uncertainty; null when the device does not report one. */
  accuracyMeters: number | null;
  /** Epoch milliseconds on the device's clock. */
  measuredAt: number;
}
