import {Backdrop} from '../../components/Backdrop';
import {Later} from '../../components/Later';
import {useTexts} from '../../i18n/texts';
import {Cards} from '../shared/Cards';
import {WithFigures} from '../shared/WithFigures';
import {BestsCard} from './components/BestsCard';
import {MilestonesCard} from './components/MilestonesCard';
import {PaceCard} from './components/PaceCard';
import {RecordCards} from './components/RecordCards';

export function RecordsScreen() {
  const {t} = useTexts();
  return (
    <Backdrop title={t('common.tabs.Records')}>
      <WithFigures>
        {figures => (
          <Cards>
            <BestsCard runs={figures.history.runs} />
            <PaceCard figures={figures} />
            <Later>
              <MilestonesCard figures={figures} />
              <RecordCards runs={figures.history.runs} />
            </Later>
          </Cards>
        )}
      </WithFigures>
    </Backdrop>
  );
}
