import type {ReactNode} from 'react';
import {View} from 'react-native';
import {energyNote} from '../i18n/phrases';
import {useTexts} from '../i18n/texts';
import type {Metric, Totals} from '../models/history';
import {ChangeLabel} from './ChangeLabel';
import {Columns} from './Columns';
import {Figure, Stat} from './Figure';
import {Caption} from './Text';

interface Props {
  totals: Totals;
  changeIn?: (metric: Metric) => number | null;
  /** What the changes are measured against. */
  against?: ReactNode;
}

/** The four figures of a period: distance large, the rest on insets. */
export function TotalsBlock({totals, changeIn, against}: Props) {
  const texts = useTexts();
  const {t, format} = texts;
  const note = energyNote(texts, totals);
  const changeLabel = (metric: Metric) => {
    const change = changeIn?.(metric) ?? null;
    return change === null ? null : (
      <ChangeLabel metric={metric} change={change} />
    );
  };
  return (
    <View className="gap-2">
      <View>
        <Figure size="hero">{format.km(totals.distanceM)}</Figure>
        <View className="flex-row flex-wrap items-center gap-x-1">
          {changeLabel('distance')}
          {against}
        </View>
      </View>
      <Columns>
        <Stat
          label={t('common.metrics.runs')}
          value={format.number(totals.runs)}>
          {changeLabel('runs')}
        </Stat>
        <Stat
          label={t('common.metrics.pace')}
          value={format.pace(totals.paceSecPerKm)}>
          {changeLabel('pace')}
        </Stat>
        <Stat
          label={t('common.metrics.energy')}
          value={format.kcal(totals.energyKcal)}>
          {changeLabel('energy')}
        </Stat>
      </Columns>
      {note ? <Caption size="small">{note}</Caption> : null}
    </View>
  );
}
