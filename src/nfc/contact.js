import {Failure, FailureCode} from '../constants/failures';
import {checkReply} from './type2Commands';

const TIME_LIMIT_MS = 10000;

/**
 * One touch of one tag. It ends at the first failure or at the time limit.
 * From then on it sends nothing, and a reply that is still due is dropped.
 */
export function beginContact(tag, onLost) {
  let ending = null;
  let abandonReply = () => {};
  const timer = setTimeout(
    () => lose(new Failure(FailureCode.timedOut)),
    TIME_LIMIT_MS,
  );

  function end(failure = new Failure(FailureCode.cancelled)) {
    ending ??= failure;
    clearTimeout(timer);
    abandonReply(ending);
  }

  function lose(failure) {
    if (!ending) {
      end(failure);
      onLost(failure);
    }
  }

  async function send(command) {
    if (ending) {
      throw ending;
    }
    try {
      const reply = await new Promise((resolve, reject) => {
        abandonReply = reject;
        tag.transceive(command.bytes).then(resolve, reject);
      });
      checkReply(command, reply);
      return reply;
    } catch (failure) {
      lose(failure);
      throw failure;
    }
  }

  return {send, end, maxReplyLength: tag.maxReplyLength};
}
