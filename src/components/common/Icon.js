import {Ionicons} from '@react-native-vector-icons/ionicons/static';

/** Decoration only: words beside it, or its control's label, carry the meaning. */
export default function Icon({name, color, size = 22}) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
