import type {ComponentType} from 'react';
import type {MapRegion, Stretch} from '../../models/route';

export interface MapFrame {
  region: MapRegion;
  width: number;
  height: number;
}

export interface RouteMapProps extends MapFrame {
  stretches: readonly Stretch[];
  /** Called with a base64 PNG of the frame, if and when the map can make one. */
  onPicture?: (png: string) => void;
}

export type RouteMap = ComponentType<RouteMapProps>;

/** The faster the band, the bolder its line, so that colour is not the only cue. */
export const lineWidthOf = (band: number) => 5.5 - 0.75 * band;
