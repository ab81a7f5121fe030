import {FakeInstrument} from '../../dev/devices/FakeInstrument';
import {inspectImage} from '../../src/memory/faults';

const faultsOf = tag => inspectImage(tag.model, tag.image).faults;

test.each(['PID480', 'FRG320', 'TMC720', 'DSP960'])(
  'a new %s has no fault',
  modelCode => {
    expect(faultsOf(new FakeInstrument({modelCode}))).toEqual([]);
  },
);

test.each([
  ['above its maximum', 'setpoint1', 1000, 10000, 9999, 'out_of_range'],
  ['below its minimum', 'setpoint1', -200, -2000, -1999, 'out_of_range'],
  ['between two options', 'baudRate', 100, 100, 192, 'invalid_option'],
  ['neither on nor off', 'greenMode', 7, 7, 0, 'invalid_option'],
])(
  'a value %s is a fault',
  (_, paramId, value, rawValue, proposedValue, reason) => {
    const tag = new FakeInstrument({values: {[paramId]: value}});

    expect(faultsOf(tag)).toEqual([{paramId, rawValue, proposedValue, reason}]);
  },
);

test('a bad CRC proposes the default for each parameter of that block alone', () => {
  const tag = new FakeInstrument({values: {coldJunctionTemperature: 25}});
  tag.spoilCrc('coldJunctionTemperature');

  expect(faultsOf(tag)).toEqual([
    {
      paramId: 'coldJunctionTemperature',
      rawValue: 250,
      proposedValue: 0,
      reason: 'checksum',
    },
    {
      paramId: 'mainsFrequency',
      rawValue: 50,
      proposedValue: 50,
      reason: 'checksum',
    },
  ]);
});
