import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import IconAction from '../components/common/IconAction';
import ArchiveScreen from '../screens/ArchiveScreen';
import ParametersScreen from '../screens/ParametersScreen';
import ScanDeviceScreen from '../screens/ScanDeviceScreen';
import WriteDeviceScreen from '../screens/WriteDeviceScreen';
import {dirtyCountAtom} from '../state/configuration';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 62;
const ICONS = {
  Scan: 'radio',
  Parameters: 'options',
  Write: 'download',
  Archive: 'archive',
};

function SettingsButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconAction
      icon="settings-outline"
      label={t('screen.Settings')}
      color={useTheme().colors.onBezel}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

/** Reads the count itself, so that an edit does not redraw the navigator. */
function DirtyCount() {
  const {colors} = useTheme();
  const count = useAtomValue(dirtyCountAtom);
  const palette = {backgroundColor: colors.glow, color: colors.onGlow};
  return count === 0 ? null : (
    <Text allowFontScaling={false} style={[styles.count, palette]}>
      {count}
    </Text>
  );
}

const settingsButton = <SettingsButton />;

function tabOptions(name, title) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    headerRight: () => settingsButton,
    tabBarIcon: ({focused, color}) => (
      <View style={styles.icon}>
        <Icon
          name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
          color={color}
          size={25}
        />
        {name === 'Write' && <DirtyCount />}
      </View>
    ),
    tabBarLabel: ({color}) => (
      <Text maxFontSizeMultiplier={1.25} style={[styles.label, {color}]}>
        {title}
      </Text>
    ),
  };
}

export default function MainTabs() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({route}) => ({
        ...tabOptions(route.name, t(`screen.${route.name}`)),
        headerShadowVisible: false,
        headerTitleStyle: styles.title,
        sceneStyle: {paddingLeft: insets.left, paddingRight: insets.right},
        tabBarInactiveTintColor: colors.onBezelMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      })}>
      <Tabs.Screen name="Scan" component={ScanDeviceScreen} />
      <Tabs.Screen
        name="Parameters"
        component={ParametersScreen}
        // Ready for the moment that a scan ends.
        options={{lazy: false}}
      />
      <Tabs.Screen name="Write" component={WriteDeviceScreen} />
      <Tabs.Screen name="Archive" component={ArchiveScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  title: {fontWeight: '700'},
  label: {fontSize: 13, fontWeight: '600'},
  icon: {width: 64, alignItems: 'center'},
  count: {
    position: 'absolute',
    top: -2,
    right: 2,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
    fontSize: 13,
    fontWeight: '700',
    textAlign: 'center',
  },
});
