import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {RoundButton} from '../../../components/Button';
import {Chart} from '../../../components/charts/Chart';
import {periodChart} from '../../../components/charts/periodChart';
import {Chips} from '../../../components/Chips';
import {Later} from '../../../components/Later';
import {Heading, Text} from '../../../components/Text';
import type {Figures} from '../../../hooks/reading';
import {useTexts} from '../../../i18n/texts';
import type {Metric} from '../../../models/history';
import type {DayRange} from '../../../models/time';
import {daysIn} from '../../../stats/calendar';
import {
  barUnitOf,
  zoomLimits,
  stepRange,
  zoomRange,
} from '../../../stats/timeView';
import {METRICS} from '../../../stats/totals';
import {usePalette} from '../../../themes/palette';

interface Props {
  figures: Figures;
  range: DayRange;
  onRange: (range: DayRange) => void;
}

const BUTTON_ZOOM = 2;

export function RangeChart({figures: {history, now}, range, onRange}: Props) {
  const texts = useTexts();
  const {t, format} = texts;
  const palette = usePalette();
  const {runs} = history;
  const [metric, setMetric] = useState<Metric>('distance');
  const model = useMemo(() => {
    const unit = barUnitOf(range);
    return periodChart(
      {runs, range, unit, metric, onOpen: unit === 'day' ? undefined : onRange},
      texts,
      palette,
    );
  }, [runs, range, metric, onRange, texts, palette]);

  const zoom = (from: DayRange, factor: number, focus = from.last) =>
    zoomRange(
      from,
      factor,
      Math.min(focus, now.today),
      zoomLimits(runs, now.today, from),
    );

  const closer = zoom(range, BUTTON_ZOOM);
  const wider = zoom(range, 1 / BUTTON_ZOOM);
  const pinch = useRef({range, focus: range.last});

  return (
    <>
      <View className="flex-row items-center gap-2">
        <RoundButton
          label={t('charts.earlier')}
          glyph={ChevronLeft}
          disabled={range.first <= runs[0]!.day}
          onPress={() => onRange(stepRange(range, -1))}
        />
        <Heading className="flex-1 text-center">{format.period(range)}</Heading>
        <RoundButton
          label={t('charts.later')}
          glyph={ChevronRight}
          disabled={range.last >= now.today}
          onPress={() => onRange(stepRange(range, 1))}
        />
      </View>
      <Chips
        label={t('charts.metric')}
        options={METRICS}
        chosen={metric}
        nameOf={option => t(`common.metrics.${option}`)}
        onChoose={setMetric}
      />
      <View className="min-h-11 flex-row items-center gap-2">
        <Text strong className="flex-1">
          {model.label}
        </Text>
        <Later>
          <RoundButton
            label={t('charts.zoomOut')}
            glyph={ZoomOut}
            disabled={daysIn(wider) <= daysIn(range)}
            onPress={() => onRange(wider)}
          />
          <RoundButton
            label={t('charts.zoomIn')}
            glyph={ZoomIn}
            disabled={daysIn(closer) >= daysIn(range)}
            onPress={() => onRange(closer)}
          />
        </Later>
      </View>
      <Chart
        model={model}
        zoom={{
          onStart: focus => {
            pinch.current = {range, focus};
          },
          onChange: scale => {
            const next = zoom(pinch.current.range, scale, pinch.current.focus);
            if (daysIn(next) !== daysIn(range)) {
              onRange(next);
            }
          },
        }}
      />
    </>
  );
}
