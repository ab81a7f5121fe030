import {useTranslation} from 'react-i18next';
import {models} from '../catalogue';
import ModelHeading from '../components/common/ModelHeading';
import Page from '../components/common/Page';
import Panel from '../components/common/Panel';
import {Muted} from '../components/common/Typography';

export default function ModelsScreen() {
  const {t} = useTranslation();
  return (
    <Page>
      {models.map(model => (
        <Panel key={model.code}>
          <ModelHeading model={model}>
            <Muted>
              {t('settings.parameterCount', {count: model.parameters.length})}
              {model.hasLogger && ` · ${t('screen.Logger')}`}
            </Muted>
          </ModelHeading>
        </Panel>
      ))}
    </Page>
  );
}
