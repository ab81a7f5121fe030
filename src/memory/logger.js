import {viewOf} from '../utils/bytes';
import {
  BLOCK_SIZE,
  LITTLE_ENDIAN,
  PAYLOAD_SIZE,
  blockAt,
  blockRange,
  crcHolds,
} from './blocks';
import {toDisplayed} from './values';

const START_OFFSET = 0;
const INTERVAL_OFFSET = 4;
const COUNT_OFFSET = 6;
const SAMPLE_SIZE = 2;
const SAMPLES_PER_BLOCK = PAYLOAD_SIZE / SAMPLE_SIZE;

/** What the logger's first block says, or null if it cannot be trusted. */
function decodeFirstBlock({logger, memorySize}, image) {
  const bytes = blockAt(image, logger.firstBlock);
  const view = viewOf(bytes);
  const sampleCount =
    view.getUint16(COUNT_OFFSET, LITTLE_ENDIAN) * logger.channels.length;
  const blockCount = Math.ceil(sampleCount / SAMPLES_PER_BLOCK);
  const fits = logger.firstBlock + blockCount < memorySize / BLOCK_SIZE;
  if (!crcHolds(bytes) || !fits) {
    return null;
  }
  return {
    startAt: new Date(view.getUint32(START_OFFSET, LITTLE_ENDIAN) * 1000),
    intervalSec: view.getUint16(INTERVAL_OFFSET, LITTLE_ENDIAN),
    sampleCount,
    blocks: blockRange(logger.firstBlock + 1, blockCount),
  };
}

function decodeSamples(bytes) {
  const view = viewOf(bytes);
  const isSound = crcHolds(bytes);
  return Array.from({length: SAMPLES_PER_BLOCK}, (_, index) =>
    isSound ? view.getInt16(index * SAMPLE_SIZE, LITTLE_ENDIAN) : null,
  );
}

/** The blocks that hold samples. The rest of the logger may be erased. */
export function sampleBlocks(model, image) {
  return decodeFirstBlock(model, image)?.blocks ?? [];
}

/**
 * One series a channel, in displayed values, with null for each sample of a
 * damaged block. Null if the logger is unreadable.
 */
export function decodeLogger(model, image) {
  const log = decodeFirstBlock(model, image);
  if (!log) {
    return null;
  }
  const {channels} = model.logger;
  const interleaved = log.blocks
    .flatMap(block => decodeSamples(blockAt(image, block)))
    .slice(0, log.sampleCount);

  return channels.map((definition, channel) => ({
    ...definition,
    channel,
    startAt: log.startAt,
    intervalSec: log.intervalSec,
    samples: interleaved
      .filter((_, index) => index % channels.length === channel)
      .map(sample =>
        sample === null ? null : toDisplayed(definition, sample),
      ),
  }));
}
