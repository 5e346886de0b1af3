import {useCallback, useMemo, useState} from 'react';
import {Card} from '../../components/Card';
import {Chips} from '../../components/Chips';
import {RunRow} from '../../components/RunRow';
import {Caption, Text} from '../../components/Text';
import {useOpen} from '../../hooks/navigation';
import {countSentence} from '../../i18n/phrases';
import {useTexts} from '../../i18n/texts';
import type {CountedRun, History} from '../../models/history';
import {explainCount, type Copy} from '../../stats/counting/explainCount';
import {CardList} from '../shared/CardList';
import {DroppedRow} from '../shared/DroppedRow';
import {Page} from '../shared/Page';
import {WithFigures} from '../shared/WithFigures';

const LISTS = ['copies', 'overlapping', 'withoutPace', 'leftOut'] as const;

function Explanation({history}: {history: History}) {
  const texts = useTexts();
  const {t, format} = texts;
  const open = useOpen();
  const lists = useMemo(
    () => ({...explainCount(history), leftOut: history.leftOut}),
    [history],
  );
  const [chosen, choose] = useState(
    LISTS.find(list => lists[list].length > 0) ?? LISTS[0],
  );
  const sections = useMemo(() => [{items: lists[chosen]}], [lists, chosen]);
  const renderRow = useCallback(
    (item: Copy | CountedRun) =>
      'kept' in item ? (
        <DroppedRow {...item} onOpen={open.run} />
      ) : (
        <RunRow run={item} onOpen={open.run} />
      ),
    [open],
  );
  return (
    <CardList sections={sections} renderRow={renderRow}>
      <Card>
        <Text size="figure">{countSentence(texts, history)}</Text>
        <Caption>{t('count.lead')}</Caption>
      </Card>
      <Card>
        <Chips
          label={t('count.title')}
          options={LISTS}
          chosen={chosen}
          nameOf={list =>
            `${t(`count.lists.${list}`)} (${format.number(lists[list].length)})`
          }
          onChoose={choose}
        />
        <Caption>{t(`count.about.${chosen}`)}</Caption>
      </Card>
    </CardList>
  );
}

export function CountScreen() {
  const {t} = useTexts();
  return (
    <Page title={t('count.title')}>
      <WithFigures evenWithoutRuns>
        {({history}) => <Explanation history={history} />}
      </WithFigures>
    </Page>
  );
}
