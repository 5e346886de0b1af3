import type {
  BandEdges,
  PaceBand,
  RouteDrawing,
  Stretch,
} from '../../models/route';
import {stopwatchOf} from '../activeTime';
import {paceOf} from '../pace';
import {firstIndexWhere} from '../search';
import {MOST_SKIPPED_POINTS, type Track} from './track';

const MOST_POINTS = 1000;
// Pace is taken over whole pieces, which evens out GPS noise and bounds the number of lines.
const SHORTEST_PIECE_M = 200;
const MOST_PIECES = 100;
// Taking in some of its neighbours keeps a piece's colour from flickering.
const OVERHANG_M = 100;
// Narrower bands would paint an even run's noise in five colours.
const NARROWEST_BAND_SEC = 10;
const MIDDLE_BAND = 2;

/** Evenly spaced positions in the track, without the stray fixes at either end. */
function thinnedIndexes({metres}: Track): number[] {
  const end = metres.length - 1;
  const setsOff = firstIndexWhere(metres, m => m > 0) - 1;
  const arrives = firstIndexWhere(metres, m => m === metres[end]);
  const moves = setsOff < arrives;
  const first = moves && setsOff <= MOST_SKIPPED_POINTS ? setsOff : 0;
  const last = moves && end - arrives <= MOST_SKIPPED_POINTS ? arrives : end;
  const steps = Math.min(last - first, MOST_POINTS - 1);
  return Array.from(
    {length: steps + 1},
    (_, step) => first + Math.round(((last - first) * step) / steps),
  );
}

/** Cuts the positions into pieces of about one length; neighbours share a point. */
function piecesOf({metres, lengthM}: Track, indexes: number[]): number[][] {
  const pieceM = Math.max(SHORTEST_PIECE_M, lengthM / MOST_PIECES);
  let piece: number[] = [];
  const pieces = [piece];
  for (const index of indexes) {
    piece.push(index);
    const isFull = metres[index]! - metres[piece[0]!]! >= pieceM;
    if (isFull && lengthM - metres[index]! >= pieceM / 2) {
      piece = [index];
      pieces.push(piece);
    }
  }
  return pieces;
}

function pacesOf({run, times, metres}: Track, pieces: number[][]): number[] {
  const stopwatch = stopwatchOf(run);
  const drawn = pieces.flat();
  const [first, last] = [drawn[0]!, drawn[drawn.length - 1]!];
  return pieces.map(piece => {
    const fromM = metres[piece[0]!]! - OVERHANG_M;
    const toM = metres[piece[piece.length - 1]!]! + OVERHANG_M;
    const from = Math.max(
      first,
      firstIndexWhere(metres, m => m >= fromM),
    );
    const to = Math.min(last, firstIndexWhere(metres, m => m > toM) - 1);
    return paceOf(
      stopwatch(times[to]!) - stopwatch(times[from]!),
      metres[to]! - metres[from]!,
    );
  });
}

/** Five bands of one width over the paces, leaving out the fastest and slowest tenth. */
function edgesOf(paces: number[]): BandEdges {
  const sorted = [...paces].sort((a, b) => a - b);
  const outliers = Math.floor(sorted.length / 10);
  const fast = sorted[outliers]!;
  const slow = sorted[sorted.length - 1 - outliers]!;
  const width = Math.max(NARROWEST_BAND_SEC, Math.round((slow - fast) / 5));
  const first = Math.round((fast + slow) / 2 - 1.5 * width);
  return [first, first + width, first + 2 * width, first + 3 * width];
}

/** The track, thinned and cut into stretches of one pace band. An untrusted one has one colour. */
export function drawingOf(track: Track): RouteDrawing {
  const {points} = track;
  if (points.length < 2) {
    return {stretches: [], edges: null};
  }
  const pieces = piecesOf(track, thinnedIndexes(track));
  const paces = pacesOf(track, pieces);
  const edges = track.trusted ? edgesOf(paces) : null;

  const stretches: Stretch[] = [];
  pieces.forEach((piece, i) => {
    const band = (edges?.filter(edge => Math.round(paces[i]!) >= edge).length ??
      MIDDLE_BAND) as PaceBand;
    const coordinates = piece.map(index => ({
      latitude: points[index]!.lat,
      longitude: points[index]!.lon,
    }));
    const before = stretches[stretches.length - 1];
    if (before?.band === band) {
      before.coordinates.push(...coordinates.slice(1));
    } else {
      stretches.push({band, coordinates});
    }
  });
  return {stretches, edges};
}
