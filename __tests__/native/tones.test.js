import {bytesOf} from './projectFiles';

test.each(['read_start.wav', 'write_complete.wav'])(
  'both projects hold the same %s',
  file => {
    const android = bytesOf(`android/app/src/main/res/raw/${file}`);
    const ios = bytesOf(`ios/Sfiora/Sounds/${file}`);

    expect(android.toString('ascii', 8, 12)).toBe('WAVE');
    expect(ios.equals(android)).toBe(true);
  },
);
