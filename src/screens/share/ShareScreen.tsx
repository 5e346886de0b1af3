import SearchX from 'lucide-react-native/icons/search-x';
import {Message} from '../../components/Notice';
import type {ScreenProps} from '../../hooks/navigation';
import {useTexts} from '../../i18n/texts';
import {findRun} from '../../stats/counting/countRuns';
import {Cards} from '../shared/Cards';
import {Page} from '../shared/Page';
import {WithFigures} from '../shared/WithFigures';
import {PeriodPoster} from './components/PeriodPoster';
import {RunPoster} from './components/RunPoster';

export function ShareScreen({route: {params}}: ScreenProps<'Share'>) {
  const {t} = useTexts();
  return (
    <Page title={t('common.share')}>
      <WithFigures evenWithoutRuns>
        {({history, sharedSince}) => {
          const run = 'runId' in params && findRun(history, params.runId);
          return (
            <Cards>
              {'range' in params ? (
                <PeriodPoster
                  runs={history.runs}
                  range={params.range}
                  sharedSince={sharedSince}
                />
              ) : run ? (
                <RunPoster run={run} />
              ) : (
                <Message glyph={SearchX} title={t('run.gone')} />
              )}
            </Cards>
          );
        }}
      </WithFigures>
    </Page>
  );
}
