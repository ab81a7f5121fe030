import {Failure} from '../../src/constants/failures';
import {ACK, filled, portAnswering} from './support/scriptedTag';

jest.useFakeTimers();

const BLOCK = new Uint8Array(16).fill(0x11);
const LOST = new Failure('contactLost');

const outcomeOf = promise =>
  promise.then(
    () => 'succeeded',
    failure => failure.code,
  );

const after = (milliseconds, reply) =>
  new Promise(resolve => setTimeout(() => resolve(reply), milliseconds));

describe('every reply is checked', () => {
  test.each([
    ['nothing', 'badReply', []],
    ['15 bytes', 'badReply', filled(15)],
    ['17 bytes', 'badReply', filled(17)],
    ['an ACK', 'badReply', ACK],
    ['a NAK', 'commandRefused', [0x00]],
  ])('a READ answered with %s fails as %s', async (_, code, reply) => {
    const {port} = await portAnswering([reply]);

    expect(await outcomeOf(port.read(0))).toBe(code);
  });

  test.each([
    ['one block of two', 'badReply', filled(16)],
    ['33 bytes', 'badReply', filled(33)],
    ['a NAK', 'commandRefused', [0x03]],
  ])('a FAST_READ answered with %s fails as %s', async (_, code, reply) => {
    const {port} = await portAnswering([reply]);

    expect(await outcomeOf(port.read(1, 2))).toBe(code);
  });

  test.each([0, 1, 3, 4, 5, 7])('NAK %i refuses a WRITE', async nak => {
    const {port} = await portAnswering([[nak]]);

    expect(await outcomeOf(port.write(1, BLOCK))).toBe('commandRefused');
  });

  test.each([
    ['nothing', []],
    ['an ACK and one more byte', [0x0a, 0x00]],
  ])('a WRITE answered with %s is not acknowledged', async (_, reply) => {
    const {port} = await portAnswering([reply]);

    expect(await outcomeOf(port.write(1, BLOCK))).toBe('badReply');
  });
});

describe.each([
  ['contactLost', LOST],
  ['commandRefused', [0x05]],
  ['badReply', []],
])('after %s', (code, reply) => {
  test('the rest of the block is not sent', async () => {
    const {port, sent} = await portAnswering([ACK, reply, ACK, ACK]);

    await outcomeOf(port.write(1, BLOCK));

    expect(sent).toEqual(['A2 08 11 11 11 11', 'A2 09 11 11 11 11']);
  });

  test('a later call fails alike, without a command', async () => {
    const {port, sent} = await portAnswering([reply, filled(16)]);
    await outcomeOf(port.read(0));

    expect(await outcomeOf(port.read(1))).toBe(code);
    expect(sent).toEqual(['30 04']);
  });

  test('onLost hears of it once', async () => {
    const {port, lost} = await portAnswering([reply]);
    await outcomeOf(port.read(0));
    await outcomeOf(port.read(1));

    await jest.advanceTimersByTimeAsync(10000);

    expect(lost).toEqual([code]);
  });

  test('the next touch starts clean', async () => {
    const {port} = await portAnswering([reply, filled(16)]);
    await outcomeOf(port.read(0));

    await port.onTag();

    expect(await outcomeOf(port.read(0))).toBe('succeeded');
  });
});

describe('the 10 s limit', () => {
  test('lets a reply through just before it', async () => {
    const {port} = await portAnswering([after(9999, filled(16))]);
    const outcome = outcomeOf(port.read(0));

    await jest.advanceTimersByTimeAsync(9999);

    expect(await outcome).toBe('succeeded');
  });

  test('ends a contact whose tag never answers', async () => {
    const {port, lost} = await portAnswering([new Promise(() => {})]);
    const outcome = outcomeOf(port.read(0));

    await jest.advanceTimersByTimeAsync(10000);

    expect(await outcome).toBe('timedOut');
    expect(lost).toEqual(['timedOut']);
  });

  test('counts the whole contact, and drops a reply that comes later', async () => {
    const replies = [after(6000, ACK), after(12000, ACK), ACK, ACK];
    const {port, sent} = await portAnswering(replies);
    const outcome = outcomeOf(port.write(1, BLOCK));

    await jest.advanceTimersByTimeAsync(12000);

    expect(await outcome).toBe('timedOut');
    expect(sent).toEqual(['A2 08 11 11 11 11', 'A2 09 11 11 11 11']);
  });

  test('does not report a released tag as lost', async () => {
    const {port, lost} = await portAnswering([]);
    port.release();

    await jest.advanceTimersByTimeAsync(10000);

    expect(lost).toEqual([]);
  });
});
