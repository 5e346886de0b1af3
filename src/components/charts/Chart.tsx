import {memo, useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {sentence} from '../../i18n/phrases';
import {useTexts} from '../../i18n/texts';
import {useCardWidth} from '../../themes/layout';
import {usePalette} from '../../themes/palette';
import {Later} from '../Later';
import {frameOf, nearestIndex, type Point} from './geometry';
import {Legend, type LegendEntry} from './Legend';
import {Marker} from './Marker';
import {Plot, type Drawing} from './Plot';
import {Readout, type Reading} from './Readout';
import {TouchArea, type Zoom} from './TouchArea';

export interface ChartModel extends Drawing {
  label: string;
  /** Spoken before any value is chosen. */
  summary: string;
  hint?: string;
  legend?: readonly LegendEntry[];
  /** Where the marker can stand, in stepping order. A `y` of NaN has no value to mark. */
  stops: readonly Point[];
  /** Whether a touch picks the nearest stop in both directions, as in a scatter plot. */
  scattered?: boolean;
  /** Where the marker stands before any touch. */
  firstStop?: number;
  readingAt(index: number): Reading;
}

interface Props {
  /** Memoise it: a new model is drawn anew and clears the marker. */
  model: ChartModel;
  height?: number;
  zoom?: Zoom;
}

const LABEL_SIZE = 11;
const MOST_LABEL_SCALE = 1.4;

/** Fills the width of a card. */
export const Chart = memo(function ChartView({
  model,
  height = 170,
  zoom,
}: Props) {
  const {t} = useTexts();
  const palette = usePalette();
  const {fontScale} = useWindowDimensions();
  const width = useCardWidth();
  const fontSize = LABEL_SIZE * Math.min(fontScale, MOST_LABEL_SCALE);
  const frame = useMemo(
    () => frameOf(model.x, model.y, width, height, fontSize),
    [model, width, height, fontSize],
  );

  const [marker, setMarker] = useState<{model: ChartModel; index: number}>();
  const index =
    marker?.model === model ? marker.index : (model.firstStop ?? null);
  const last = model.stops.length - 1;
  const stop = index === null ? undefined : model.stops[index];
  const reading = index !== null && stop ? model.readingAt(index) : null;

  function moveTo(next: number) {
    if (next !== index) {
      setMarker({model, index: next});
    }
  }
  const step = (steps: number) =>
    moveTo(
      index === null
        ? steps > 0
          ? 0
          : last
        : Math.max(0, Math.min(last, index + steps)),
    );
  const touch = (x: number, y: number) =>
    moveTo(
      nearestIndex(model.stops, frame, x, model.scattered ? y : undefined),
    );
  const valueAt = (x: number) =>
    model.x.from +
    ((x - frame.left) / (frame.right - frame.left)) *
      (model.x.to - model.x.from);

  return (
    <View className="gap-2">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={model.label}
        aria-valuemin={0}
        aria-valuemax={last + 1}
        aria-valuenow={index === null ? 0 : index + 1}
        aria-valuetext={
          reading ? sentence(reading.title, reading.spoken) : model.summary
        }
        accessibilityActions={[
          {name: 'increment', label: t('common.chart.next')},
          {name: 'decrement', label: t('common.chart.previous')},
        ]}
        onAccessibilityAction={event =>
          step(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }>
        <Plot drawing={model} frame={frame} palette={palette} />
        {stop ? <Marker point={stop} frame={frame} /> : null}
        <Later>
          <TouchArea onTouch={touch} zoom={zoom} valueAt={valueAt} />
        </Later>
      </View>
      <Later meanwhile={<View className="h-11" />}>
        {model.legend ? <Legend entries={model.legend} /> : null}
        <Readout
          reading={reading}
          hint={model.hint ?? t('common.chart.hint')}
          onStep={step}
        />
      </Later>
    </View>
  );
});
