import url from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

export async function loadIconFont() {
  document.fonts.add(await new FontFace('Ionicons', `url(${url})`).load());
}
