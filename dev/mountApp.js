import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import {createRoot} from 'react-dom/client';
import App from '../App';

export async function mountApp(element, services) {
  const iconFont = new FontFace('Ionicons', `url(${iconFontUrl})`);
  document.fonts.add(await iconFont.load());
  createRoot(element).render(<App services={services} />);
}
