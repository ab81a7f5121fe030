import {models} from '../../src/catalogue';

const PAGE_SIZE = 4;
const BLOCK_SIZE = 16;
const PAYLOAD_SIZE = 14;

const blockOf = ({address}) => Math.floor(address / BLOCK_SIZE);
const lastParameterBlock = model => Math.max(...model.parameters.map(blockOf));

function overlap(a, b) {
  return a.address < b.address + b.length && b.address < a.address + a.length;
}

describe.each(models)('$code', model => {
  const {parameters} = model;

  test('memory is a whole number of 16-byte blocks', () => {
    expect(model.blockSize).toBe(BLOCK_SIZE);
    expect(model.memorySize % BLOCK_SIZE).toBe(0);
  });

  test('memory fits the tag', () => {
    expect(model.memorySize).toBeLessThanOrEqual(880);
  });

  test('every value lies after the header and inside the memory', () => {
    const outside = parameters.filter(
      ({address}) => address < BLOCK_SIZE || address >= model.memorySize,
    );

    expect(outside).toEqual([]);
  });

  test('every value lies inside one payload', () => {
    const onTheCrc = parameters.filter(
      ({address, length}) => (address % BLOCK_SIZE) + length > PAYLOAD_SIZE,
    );

    expect(onTheCrc).toEqual([]);
  });

  test('no value crosses a page', () => {
    const crossing = parameters.filter(
      ({address, length}) => (address % PAGE_SIZE) + length > PAGE_SIZE,
    );

    expect(crossing).toEqual([]);
  });

  test('every value starts on a multiple of its length', () => {
    const unaligned = parameters.filter(
      ({address, length}) => address % length !== 0,
    );

    expect(unaligned).toEqual([]);
  });

  test('no two values share a byte', () => {
    const overlapping = parameters.filter(a =>
      parameters.some(b => a !== b && overlap(a, b)),
    );

    expect(overlapping).toEqual([]);
  });

  test('no block of the parameter area is empty', () => {
    const usedBlocks = new Set(parameters.map(blockOf));

    expect(usedBlocks.size).toBe(lastParameterBlock(model));
  });

  test('every range fits its length as a signed integer', () => {
    const tooWide = parameters.filter(({min, max, scale, length}) => {
      const limit = 2 ** (8 * length - 1);
      const stored = value => Math.round(value * 10 ** scale);
      return stored(min) < -limit || stored(max) >= limit;
    });

    expect(tooWide).toEqual([]);
  });
});

describe.each(models.filter(model => model.logger))('$code logger', model => {
  const {firstBlock} = model.logger;

  test('starts after the parameter area', () => {
    expect(firstBlock).toBeGreaterThan(lastParameterBlock(model));
  });

  test('has room in memory for its first block and for samples', () => {
    const loggerBlocks = model.memorySize / BLOCK_SIZE - firstBlock;

    expect(loggerBlocks).toBeGreaterThanOrEqual(2);
  });
});
