import type {HrSample, Instant, Run} from '../../src/models/health';

const FIELDS = 3;
const BLOCK_LENGTH = 8192 * FIELDS;

interface Block {
  values: Float64Array;
  used: number;
  earliest: Instant;
  latest: Instant;
}

export interface HeartRateLog {
  add(t: Instant, end: Instant, bpm: number): void;
  /** The samples that overlap the run, oldest first. */
  during(run: Run): HrSample[];
}

/**
 * An export lists its millions of samples before the runs, so all must be kept.
 * In typed blocks they take 24 bytes each, and growing copies nothing.
 */
export function createHeartRateLog(): HeartRateLog {
  const blocks: Block[] = [];
  return {
    add(t, end, bpm) {
      let block = blocks.at(-1);
      if (!block || block.used === BLOCK_LENGTH) {
        block = {
          values: new Float64Array(BLOCK_LENGTH),
          used: 0,
          earliest: t,
          latest: end,
        };
        blocks.push(block);
      }
      block.values[block.used++] = t;
      block.values[block.used++] = end;
      block.values[block.used++] = bpm;
      block.earliest = Math.min(block.earliest, t);
      block.latest = Math.max(block.latest, end);
    },
    during(run) {
      const overlaps = (from: Instant, to: Instant) =>
        from <= run.end && to >= run.start;
      const samples: HrSample[] = [];
      for (const {values, used, earliest, latest} of blocks) {
        for (let i = 0; i < used && overlaps(earliest, latest); i += FIELDS) {
          const t = values[i]!;
          const end = values[i + 1]!;
          if (overlaps(t, end)) {
            samples.push({runId: run.id, t, end, bpm: values[i + 2]!});
          }
        }
      }
      return samples.sort((a, b) => a.t - b.t);
    },
  };
}
