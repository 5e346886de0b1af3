import {memo} from 'react';
import {View} from 'react-native';
import {ChangeLabel} from '../../../components/ChangeLabel';
import {Figure} from '../../../components/Figure';
import {Caption, Text} from '../../../components/Text';
import {Tile} from '../../../components/Tile';
import {useOpen, useStack} from '../../../hooks/navigation';
import {
  aloud,
  bandName,
  changeText,
  sentence,
  spokenRun,
} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import type {PaceFilter} from '../../../models/navigation';
import type {FilteredBand} from '../../../stats/paceRanges';
import {useStacked} from '../../../themes/layout';

/** A band opens its runs; its best run, beside it, opens that run. */
function BandRow({band, filter}: {band: FilteredBand; filter: PaceFilter}) {
  const texts = useTexts();
  const {t, format, spoken} = texts;
  const stack = useStack();
  const open = useOpen();
  const stacked = useStacked();
  const {fromM, runs, paceSecPerKm, fastest, change} = band;
  const name = bandName(texts, band);
  return (
    <View
      className={
        stacked
          ? 'gap-1 border-t border-page pt-2'
          : 'flex-row items-center gap-3 border-t border-page pt-2'
      }>
      <Tile
        label={name}
        value={sentence(
          format.runs(runs.length),
          spoken.pace(paceSecPerKm),
          change !== null && changeText(aloud(texts), 'pace', change),
        )}
        onPress={
          fastest
            ? () => stack.navigate('BandRuns', {fromM, filter})
            : undefined
        }
        className={
          stacked ? '' : 'flex-1 flex-row items-center justify-between gap-2'
        }>
        <View className="shrink">
          <Text strong={!!fastest} tone={fastest ? 'text' : 'muted'}>
            {name}
          </Text>
          {fastest ? <Caption>{format.runs(runs.length)}</Caption> : null}
        </View>
        <View className={stacked ? '' : 'items-end'}>
          <Figure size="heading">{format.pace(paceSecPerKm)}</Figure>
          {change === null ? null : (
            <ChangeLabel metric="pace" change={change} />
          )}
        </View>
      </Tile>
      {fastest ? (
        <Tile
          label={`${t('pace.best')}, ${name}`}
          value={sentence(format.date(fastest.day), spokenRun(texts, fastest))}
          onPress={() => open.run(fastest)}
          className="min-w-16 items-center justify-center rounded-xl bg-page px-2">
          <Caption size="small">{t('pace.best')}</Caption>
          <Text strong tone="accent">
            {format.duration(fastest.paceSecPerKm!)}
          </Text>
        </Tile>
      ) : (
        <View className="w-16" />
      )}
    </View>
  );
}

export const BandTable = memo(function Bands({
  bands,
  filter,
}: {
  bands: FilteredBand[];
  filter: PaceFilter;
}) {
  const {t} = useTexts();
  return (
    <View className="gap-2">
      {bands.map(band => (
        <BandRow key={band.fromM} band={band} filter={filter} />
      ))}
      {bands.some(band => band.change !== null) ? (
        <Caption>{t('pace.changeNote')}</Caption>
      ) : null}
    </View>
  );
});
