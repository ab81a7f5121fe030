import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {LINE_COLORS} from '../../constants/theme';
import {LINE_WIDTHS} from '../../logger/chartPrefs';
import {axisNumber} from '../../logger/chartText';
import {useFormat} from '../../state/language';
import {useAsk} from '../../state/sheet';
import Panel from '../common/Panel';
import ToggleRow from '../common/ToggleRow';
import ChoiceRow from './ChoiceRow';
import OptionRow from './OptionRow';
import YAxisSheet from './YAxisSheet';
import {lineStyle} from './lineStyle';

export default function AppearancePanel({log, prefs, onChange}) {
  const {t} = useTranslation();
  const format = useFormat();
  const ask = useAsk();

  async function editYAxis() {
    const scale = Math.max(...log.map(series => series.scale));
    const changes = await ask(YAxisSheet, {prefs, scale});
    if (changes) {
      onChange(changes);
    }
  }

  const fixedRange = t('editor.fromTo', {
    min: axisNumber(prefs.yMin, format),
    max: axisNumber(prefs.yMax, format),
  });

  return (
    <Panel flush>
      <OptionRow
        label={t('logger.yAxis.title')}
        text={prefs.yMode === 'fixed' ? fixedRange : t('logger.yAxis.auto')}
        onPress={editYAxis}
      />
      <Divider />
      <ToggleRow
        label={t('logger.points')}
        value={prefs.showPoints}
        onChange={showPoints => onChange({showPoints})}
      />
      <Divider />
      <ChoiceRow
        label={t('logger.thickness')}
        choices={LINE_WIDTHS.map(value => ({
          value,
          label: t(`logger.thicknesses.${value}`),
        }))}
        value={prefs.lineWidth}
        onChange={lineWidth => onChange({lineWidth})}
      />
      {log.map(series => (
        <Fragment key={series.channel}>
          <Divider />
          <ChoiceRow
            label={t('logger.colorOf', {channel: format.label(series)})}
            choices={Object.entries(LINE_COLORS).map(([name, value]) => ({
              value,
              label: t(`logger.colors.${name}`),
            }))}
            value={lineStyle(prefs, series.channel).color}
            onChange={color =>
              onChange({colors: {...prefs.colors, [series.channel]: color}})
            }
          />
        </Fragment>
      ))}
    </Panel>
  );
}
