import {createRoot} from 'react-dom/client';
import App from '../App';
import BenchPanel from './bench/BenchPanel';
import {createBench} from './bench/createBench';
import {loadIconFont} from './iconFont';
import {browserServices} from './standIns/browserServices';
import {createFakeRadio} from './standIns/fakeRadio';

// With ?ios in the address, scanning starts from a button, as on an iPhone.
const hasSystemSheet = new URLSearchParams(location.search).has('ios');
const radio = createFakeRadio({hasSystemSheet});

window.bench = {touch: radio.touch, lift: radio.lift};

createRoot(document.getElementById('workbench')).render(
  <BenchPanel bench={createBench(radio)} />,
);
loadIconFont().then(() =>
  createRoot(document.getElementById('phone')).render(
    <App services={{...browserServices, radio}} />,
  ),
);
