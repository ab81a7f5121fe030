import {createBridge, DISCOVERY_MS, EXCHANGE_MS} from './nativeNfcBridge';

const NO_REQUEST = 'no tech request available';

/** An Android phone, whose native module behaves as the library's NfcManager.java. */
export function createAndroidPhone({
  hasNfc = true,
  isNfcOn = true,
  maxTransceiveLength = 253,
} = {}) {
  let isEnabled = hasNfc && isNfcOn;
  let sendsStateEvents = false;
  let readerOptions = null;
  let request = null;
  let contact = null;
  let discovery = null;
  let discoveryMs = DISCOVERY_MS;

  // Reader mode reports a tag once: when it starts, or when the tag arrives.
  function restartDiscovery() {
    clearTimeout(discovery);
    if (isEnabled && readerOptions && contact) {
      discovery = setTimeout(discover, discoveryMs);
    }
  }

  function discover() {
    discoveryMs = DISCOVERY_MS;
    contact.tag.select();
    bridge.emit('onDiscoverTag', {id: contact.tag.uid});
    if (request && !request.isConnected) {
      request.contact = contact;
      request.isConnected = contact.tag.connect();
      answerRequest(null, request.isConnected ? 'NfcA' : null);
    }
  }

  function answerRequest(...result) {
    request.answer?.(...result);
    request.answer = null;
  }

  function dropRequest() {
    if (request) {
      answerRequest('cancelled');
      request = null;
    }
  }

  function setReader(options) {
    readerOptions = options;
    restartDiscovery();
  }

  const bridge = createBridge({
    start(answer) {
      sendsStateEvents = hasNfc;
      answer(hasNfc ? null : 'no nfc support');
    },
    isEnabled: answer => answer(null, isEnabled),
    goToNfcSetting: answer => answer(null, true),
    hasTagEventRegistration: answer => answer(null, readerOptions !== null),
    registerTagEvent(options, answer) {
      answer();
      setReader(options);
    },
    unregisterTagEvent(answer) {
      setReader(null);
      answer();
    },
    requestTechnology(techs, options, answer) {
      if (!readerOptions) {
        answer('you should requestTagEvent first');
      } else if (request) {
        answer('You can only issue one request at a time');
      } else {
        request = {answer, contact: null, isConnected: false};
      }
    },
    cancelTechnologyRequest(answer) {
      dropRequest();
      answer();
    },
    close(answer) {
      const error = request ? null : NO_REQUEST;
      dropRequest();
      answer(error);
    },
    getTag(readNdef, answer) {
      if (request?.contact) {
        answer(null, {id: request.contact.tag.uid});
      } else {
        answer(request ? 'no reference available' : NO_REQUEST);
      }
    },
    getMaxTransceiveLength(answer) {
      if (request?.isConnected) {
        answer(null, maxTransceiveLength);
      } else {
        answer(request ? 'java.lang.NullPointerException' : NO_REQUEST);
      }
    },
    transceive(command, answer) {
      const isInReach = request?.isConnected && request.contact === contact;
      const reply = isInReach ? contact.tag.reply(command) : null;
      const error = request ? 'transceive fail' : NO_REQUEST;
      if (!contact?.tag.hangs) {
        setTimeout(() => answer(reply ? null : error, reply), EXCHANGE_MS);
      }
    },
  });

  return {
    ...bridge,
    isListening: () => readerOptions !== null || request !== null,
    readerOptions: () => readerOptions,
    touch(tag) {
      contact = {tag};
      restartDiscovery();
    },
    lift() {
      contact = null;
      restartDiscovery();
    },
    findNextTagAtOnce() {
      discoveryMs = 0;
    },
    switchNfc(state) {
      isEnabled = state === 'on';
      if (sendsStateEvents) {
        bridge.emit('onStateChanged', {state});
      }
    },
    destroyActivity() {
      sendsStateEvents = false;
      setReader(null);
      dropRequest();
    },
  };
}
