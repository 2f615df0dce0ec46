import type { Coordinates, Position } from '../../domain/hospitals/types';

/** A place or a hospital that the user chose. */
export interface NamedOrigin extends Coordinates {
  name: string;
}

export type Origin = Position | NamedOrigin;
