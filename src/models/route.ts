export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** 0 is the fastest. */
export type PaceBand = 0 | 1 | 2 | 3 | 4;

/** A part of a route in one colour. It starts where the one before ends. */
export interface Stretch {
  band: PaceBand;
  coordinates: Coordinate[];
}

/** Whole seconds per km, rising: the paces at which bands 1 to 4 begin. */
export type BandEdges = readonly [number, number, number, number];

export interface RouteDrawing {
  stretches: Stretch[];
  /** Null when the route is not trusted: its paces would be wrong. */
  edges: BandEdges | null;
}

/** A centre, and the whole height and width around it in degrees. */
export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}
