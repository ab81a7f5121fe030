import {useTranslation} from 'react-i18next';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import {Body} from '../common/Typography';
import Sheet from './Sheet';

/**
 * Resolves the `value` of one of `answers`. A single answer sits beside Cancel,
 * and several scroll with the message. With none, it is a plain message.
 */
export default function QuestionSheet({title, message, answers = [], close}) {
  const {t} = useTranslation();
  const buttons = answers.map(({value, ...button}) => (
    <ActionButton key={button.label} {...button} onPress={() => close(value)} />
  ));
  const footer = (
    <ButtonRow>
      <ActionButton
        label={t(answers.length > 0 ? 'common.cancel' : 'common.close')}
        onPress={close}
      />
      {answers.length === 1 && buttons}
    </ButtonRow>
  );
  return (
    <Sheet title={title} footer={footer} onDismiss={close}>
      <Body>{message}</Body>
      {answers.length > 1 && buttons}
    </Sheet>
  );
}
