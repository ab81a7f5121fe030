import {Failure, FailureCode, asFailure} from '../constants/failures';
import {HEADER_BLOCK, blockAt, parameterArea} from '../memory/blocks';
import {decodeHeader} from '../memory/header';
import {getValue} from '../memory/values';
import {sameBytes} from '../utils/bytes';
import {planWrite} from './planWrite';
import {deviceRead, readParameterArea} from './readDevice';
import {countChanged, recordOfPlan} from './writeRecord';

export const WRITE_STEPS = [
  'identify',
  'read',
  'plan',
  'record',
  'write',
  'verify',
  'finish',
];

/**
 * One attempt at a job (see `writeJob`) on the tag in contact. It resolves
 * only once the device has shown that it holds every value. The changes in
 * `earlierTargets`, from attempts that were cut short, count with its own.
 *
 * The listener hears:
 *
 * `onStep(step)`               a step begins
 * `onRecord(record, targets)`  the record is stored: the device may now change
 * `onBlock(fraction, block)`   one more block is written
 */
export async function writeDevice({
  port,
  uid,
  job,
  records,
  listener,
  earlierTargets = [],
}) {
  listener.onStep('identify');
  const header = await port.read(HEADER_BLOCK);
  checkIdentity(job, uid, decodeHeader(header));

  listener.onStep('read');
  const readAfresh = async () =>
    deviceRead(uid, await readParameterArea(port, job.model, header));
  let device = await readAfresh();

  listener.onStep('plan');
  const earlier = await records.find(uid);
  const targets = planWrite(job, device.image, earlier);
  const record = recordOfPlan({device, job, targets, earlier});
  const pending = targetsNotHeld(targets, device.image);

  if (pending.length > 0) {
    listener.onStep('record');
    await records.save(record);
    listener.onRecord(record, targets);

    listener.onStep('write');
    port.allowWrites(parameterArea(job.model));
    for (const [index, {block, bytes, current}] of pending.entries()) {
      await port.write(block, bytes, current);
      listener.onBlock((index + 1) / pending.length, block);
    }

    listener.onStep('verify');
    device = await readAfresh();
    checkReadBack(targets, device.image);
  }

  listener.onStep('finish');
  // The device is right by now, even if the phone's storage fails.
  const closing = await records
    .close(record)
    .catch(error => ({closeFailure: asFailure(error)}));
  const changedCount = countChanged(record, [...earlierTargets, ...targets]);
  return {device, changedCount, ...closing};
}

function checkIdentity({model, clone, source}, uid, {modelCode, serial}) {
  if (modelCode !== model.code) {
    throw new Failure(FailureCode.modelMismatch, {
      expected: model.code,
      found: modelCode,
    });
  }
  if (!clone && uid !== source.uid) {
    throw new Failure(FailureCode.otherDevice, {
      expected: source.serial ?? source.uid,
      found: serial ?? uid,
    });
  }
}

function targetsNotHeld(targets, image) {
  return targets.filter(
    ({block, bytes}) => !sameBytes(blockAt(image, block), bytes),
  );
}

function checkReadBack(targets, image) {
  const wrongTargets = targetsNotHeld(targets, image);
  if (wrongTargets.length === 0) {
    return;
  }
  const parameters = wrongTargets.flatMap(target => {
    const readBack = blockAt(image, target.block);
    const wrong = target.parameters.filter(
      each => getValue(readBack, each) !== getValue(target.bytes, each),
    );
    // With only its CRC wrong, every value in the block is in doubt.
    return wrong.length > 0 ? wrong : target.parameters;
  });
  throw new Failure(FailureCode.verifyMismatch, {parameters});
}
