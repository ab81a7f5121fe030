// uuid needs this before anything else is loaded.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {files} from './src/services/files';
import {locale} from './src/services/locale';
import {radio} from './src/services/radio';
import {sound} from './src/services/sound';
import {storage} from './src/services/storage';

const services = {radio, storage, files, sound, locale};

function Sfiora() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Sfiora);
