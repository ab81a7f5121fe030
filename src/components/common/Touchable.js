import {Pressable, StyleSheet} from 'react-native';

/** Any control: a button unless given a role. It dims under the finger. */
export default function Touchable({onPress, style, ...props}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.55},
});
