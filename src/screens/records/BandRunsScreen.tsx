import {useMemo} from 'react';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {RunRow} from '../../components/RunRow';
import {Caption} from '../../components/Text';
import {Tile} from '../../components/Tile';
import {useOpen, type ScreenProps} from '../../hooks/navigation';
import {useFigures} from '../../hooks/reading';
import {bandName, inline, sentence} from '../../i18n/phrases';
import {useTexts} from '../../i18n/texts';
import {filteredBands} from '../../stats/paceRanges';
import {Page} from '../shared/Page';
import {RunList} from '../shared/RunList';

export function BandRunsScreen({
  route: {
    params: {fromM, filter},
  },
}: ScreenProps<'BandRuns'>) {
  const texts = useTexts();
  const {t, format, spoken} = texts;
  const open = useOpen();
  // This screen is opened from figures, and the last ones are never dropped.
  const figures = useFigures()!;
  const band = useMemo(
    () => filteredBands(figures, filter).find(other => other.fromM === fromM)!,
    [figures, filter, fromM],
  );
  const selection = inline(
    t(`pace.ranges.${filter.range}`),
    filter.place !== 'any' && t(`pace.places.${filter.place}`),
  );
  const runs = format.runs(band.runs.length);
  return (
    <Page title={bandName(texts, band)}>
      <RunList runs={band.runs}>
        <Card>
          <Tile
            label={selection}
            value={sentence(runs, spoken.pace(band.paceSecPerKm))}>
            <Figure size="hero">{format.pace(band.paceSecPerKm)}</Figure>
            <Caption>{inline(selection, runs)}</Caption>
          </Tile>
          {band.fastest ? (
            <RunRow
              run={band.fastest}
              note={t('pace.fastestNote')}
              onOpen={open.run}
            />
          ) : null}
        </Card>
      </RunList>
    </Page>
  );
}
