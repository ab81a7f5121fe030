import {useAtomValue} from 'jotai';
import {useLayoutEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {sheetAtom} from '../../state/sheet';

/** Draws the open sheet over the app, and keeps screen readers inside it. */
export default function SheetHost({children}) {
  const sheet = useAtomValue(sheetAtom);

  // A keyboard left open by the screen behind would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), [sheet]);

  return (
    <>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheet && (
        <sheet.Component key={sheet.key} {...sheet.props} close={sheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
});
