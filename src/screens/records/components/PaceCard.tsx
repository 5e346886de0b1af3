import {useDeferredValue, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {Chips} from '../../../components/Chips';
import {Later} from '../../../components/Later';
import {Caption} from '../../../components/Text';
import {useOpen} from '../../../hooks/navigation';
import type {Figures} from '../../../hooks/reading';
import {useTexts} from '../../../i18n/texts';
import type {PaceFilter} from '../../../models/navigation';
import {filteredBands, hasIndoorAndOutdoor} from '../../../stats/paceRanges';
import {usePalette} from '../../../themes/palette';
import {BandTable} from './BandTable';
import {paceScatter} from './paceScatter';

const RANGES = ['all', 'year', 'last365'] as const;
const PLACES = ['any', 'outdoor', 'indoor'] as const;

export function PaceCard({figures}: {figures: Figures}) {
  const texts = useTexts();
  const {t} = texts;
  const palette = usePalette();
  const open = useOpen();
  const {runs} = figures.history;
  const [range, setRange] = useState<PaceFilter['range']>('all');
  const [chosenPlace, setPlace] = useState<PaceFilter['place']>('any');
  const hasBothPlaces = useMemo(() => hasIndoorAndOutdoor(runs), [runs]);
  const place = hasBothPlaces ? chosenPlace : 'any';
  const bands = useMemo(
    () => filteredBands(figures, {range, place}),
    [figures, range, place],
  );
  const plot = useMemo(
    () => paceScatter(bands, open.run, texts, palette),
    [bands, open, texts, palette],
  );
  // The table starts below the fold, so it follows a chip a moment after the plot.
  const table = useDeferredValue(
    useMemo(() => ({bands, filter: {range, place}}), [bands, range, place]),
  );

  return (
    <Card title={t('pace.title')}>
      <View>
        <Chips
          label={t('pace.range')}
          options={RANGES}
          chosen={range}
          nameOf={option => t(`pace.ranges.${option}`)}
          onChoose={setRange}
        />
        {hasBothPlaces ? (
          <Chips
            label={t('pace.place')}
            options={PLACES}
            chosen={place}
            nameOf={option => t(`pace.places.${option}`)}
            onChoose={setPlace}
          />
        ) : null}
      </View>
      {plot ? (
        <Chart model={plot} height={200} />
      ) : (
        <Caption>{t('pace.none')}</Caption>
      )}
      <Later>
        <BandTable {...table} />
      </Later>
    </Card>
  );
}
