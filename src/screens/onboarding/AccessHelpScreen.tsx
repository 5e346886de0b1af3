import {useTexts} from '../../i18n/texts';
import {Cards} from '../shared/Cards';
import {Page} from '../shared/Page';
import {AccessSteps} from './components/AccessSteps';

export function AccessHelpScreen() {
  const {t} = useTexts();
  return (
    <Page title={t('health.help.title')}>
      <Cards noFigures>
        <AccessSteps />
      </Cards>
    </Page>
  );
}
