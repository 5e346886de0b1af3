import {energyNote, inline, sentence, spokenTotals} from '../i18n/phrases';
import {useTexts} from '../i18n/texts';
import type {Totals} from '../models/history';
import {Bar} from './Progress';
import {Row} from './Row';
import {Caption} from './Text';

interface Props {
  title: string;
  dates?: string;
  totals: Totals;
  /** The distance that would fill the bar beneath. */
  barOfM?: number;
  onPress: () => void;
}

/** A period's four figures as one row. */
export function TotalsRow({title, dates, totals, barOfM, onPress}: Props) {
  const texts = useTexts();
  const {format} = texts;
  const isEnergyPartial = energyNote(texts, totals) !== null;
  const energy = format.kcal(totals.energyKcal);
  return (
    <Row
      title={title}
      caption={dates}
      value={format.km(totals.distanceM)}
      spoken={sentence(dates, spokenTotals(texts, totals))}
      onPress={onPress}>
      {barOfM === undefined ? null : (
        <Bar progress={totals.distanceM / barOfM} />
      )}
      <Caption>
        {inline(
          format.runs(totals.runs),
          totals.paceSecPerKm !== null && format.pace(totals.paceSecPerKm),
          totals.runs > 0 &&
            totals.energyKcal !== null &&
            (isEnergyPartial
              ? texts.t('common.energyFrom', {
                  energy,
                  runs: format.number(totals.runsWithEnergy),
                  count: totals.runsWithEnergy,
                })
              : energy),
        )}
      </Caption>
    </Row>
  );
}
