import {
  fromDevice,
  setClone,
  setOriginal,
  setUnsettled,
  setValues,
} from '../configuration/workingConfiguration';
import {blockAt, failingBlocks, parameterArea} from '../memory/blocks';
import {inspectImage} from '../memory/faults';
import {valuesById} from '../memory/values';

// The ways from a device read to a working configuration.

export function everyBlockIsSound({model, image}) {
  return failingBlocks(image, parameterArea(model)).length === 0;
}

/** What the device has, with whatever faults it has. */
export function configurationAsRead(device) {
  return fromDevice(device, inspectImage(device.model, device.image));
}

function mendedImage({image}, {blocks}) {
  const mended = image.slice();
  for (const block of failingBlocks(image, [...blocks.keys()])) {
    blockAt(mended, block).set(blocks.get(block));
  }
  return mended;
}

function resumed(device, record, side) {
  const image = mendedImage(device, record);
  const {values, faults} = inspectImage(device.model, image);
  const wanted = {};
  for (const [id, change] of Object.entries(record.changes)) {
    wanted[id] = change[side];
    // The original is the state before the write, not its half-done mixture.
    if (values[id] === change.after) {
      values[id] = change.before;
    }
  }
  const configuration = fromDevice(device, {values, faults});
  return setValues(setUnsettled(configuration, record.changes), wanted);
}

export function configurationToFinish(device, record) {
  return resumed(device, record, 'after');
}

export function configurationToGoBack(device, record) {
  return resumed(device, record, 'before');
}

/**
 * The working copy once a write of `targets` to its device has a record. The
 * record's parameters become dirty, so they take the values that the write
 * found and planned: those of the scan would undo a keypad change made since.
 */
export function withRecord(configuration, {changes}, targets) {
  const planned = targets
    .flatMap(target => target.parameters)
    .filter(({id}) => id in changes);
  const wereValid = planned.filter(({id}) => !changes[id].wasFaulty);
  const before = valuesById(wereValid, ({id}) => changes[id].before);
  const after = valuesById(planned, ({id}) => changes[id].after);

  const updated = setValues(setOriginal(configuration, before), after);
  return setClone(setUnsettled(updated, changes), configuration.clone);
}

/**
 * The working copy once its device's record is dismissed. The edits stay, and
 * a block that was mended from the record is a fault again.
 */
export function withoutRecord({device, edits, clone}) {
  return setClone(setValues(configurationAsRead(device), edits), clone);
}
