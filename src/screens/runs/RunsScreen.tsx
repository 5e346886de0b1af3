import {Backdrop} from '../../components/Backdrop';
import {useTexts} from '../../i18n/texts';
import {RunList} from '../shared/RunList';
import {WithFigures} from '../shared/WithFigures';

export function RunsScreen() {
  const {t} = useTexts();
  return (
    <Backdrop title={t('common.tabs.Runs')}>
      <WithFigures>
        {({history}) => <RunList runs={history.runs} />}
      </WithFigures>
    </Backdrop>
  );
}
