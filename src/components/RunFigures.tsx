import {View} from 'react-native';
import {useTexts} from '../i18n/texts';
import type {CountedRun} from '../models/history';
import {Columns} from './Columns';
import {Figure, Stat} from './Figure';

export function RunFigures({run}: {run: CountedRun}) {
  const {t, format} = useTexts();
  return (
    <View className="gap-2">
      <Figure size="hero">{format.km(run.distanceM)}</Figure>
      <Columns>
        <Stat
          label={t('run.duration')}
          value={format.duration(run.durationSec)}
        />
        <Stat
          label={t('common.metrics.pace')}
          value={format.pace(run.paceSecPerKm)}
        />
        <Stat
          label={t('common.metrics.energy')}
          value={format.kcal(run.energyKcal)}
        />
      </Columns>
    </View>
  );
}
