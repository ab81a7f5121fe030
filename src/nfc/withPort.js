import {NfcPort} from './NfcPort';

/**
 * Runs `job(port)` in a session of the radio, and always closes it. The job
 * may resolve `{message, failed}` as the last word of the system's NFC sheet.
 * Aborting `signal` makes the port's calls fail as cancelled.
 */
export async function withPort(radio, signal, job) {
  const session = radio.openSession();
  const port = new NfcPort(session);
  const close = lastWord => {
    port.release();
    return session.close(lastWord);
  };
  const abort = () => close();

  let lastWord;
  signal.addEventListener('abort', abort);
  try {
    lastWord = await job(port);
  } finally {
    signal.removeEventListener('abort', abort);
    await close(lastWord);
  }
}
