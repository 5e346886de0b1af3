import {memo} from 'react';
import {inline, sentence, sourceName, spokenRun} from '../i18n/phrases';
import {useTexts} from '../i18n/texts';
import type {CountedRun} from '../models/history';
import {Row} from './Row';
import {Text} from './Text';

interface Props {
  run: CountedRun;
  note?: string;
  onOpen?: (run: CountedRun) => void;
}

export const RunRow = memo(function RunRowView({run, note, onOpen}: Props) {
  const texts = useTexts();
  const {t, format} = texts;
  const source = inline(
    format.time(run.wallStart),
    sourceName(texts, run),
    run.indoor && t('common.indoor'),
  );
  const remark = note ?? (run.overlaps ? t('common.overlaps') : undefined);
  return (
    <Row
      title={format.date(run.day, 'weekdayDate')}
      caption={source}
      value={format.km(run.distanceM)}
      valueCaption={inline(
        format.duration(run.durationSec),
        format.pace(run.paceSecPerKm),
      )}
      spoken={sentence(spokenRun(texts, run), source, remark)}
      onPress={onOpen && (() => onOpen(run))}>
      {remark ? (
        <Text size="caption" tone="accent">
          {remark}
        </Text>
      ) : null}
    </Row>
  );
});
