import {findModel} from '../../src/catalogue';
import english from '../../src/locales/catalogue.en.json';

function inEnglish(key) {
  return key.split('.').reduce((tree, name) => tree[name], english);
}

/** The parameter with this keypad code, as an English reader sees it. */
function parameter(modelCode, code) {
  const found = findModel(modelCode).parameters.find(
    each => each.code === code,
  );
  return {
    ...found,
    label: inEnglish(found.labelKey),
    options: found.options?.map(each => [each.value, inEnglish(each.labelKey)]),
  };
}

test('SP1 is setpoint 1, the first value after the header', () => {
  expect(parameter('PID480', 'SP1')).toMatchObject({
    id: 'setpoint1',
    label: 'Setpoint 1',
    address: 16,
    scale: 1,
    min: -199.9,
    max: 999.9,
    default: 0,
    unit: '°C',
    visibleIf: null,
  });
});

test('SEn is the sensor type, thermocouple K by default', () => {
  expect(parameter('PID480', 'SEn')).toMatchObject({
    id: 'sensorType',
    label: 'Sensor type',
    options: [
      [0, 'Thermocouple K'],
      [1, 'Thermocouple J'],
      [2, 'Thermocouple S'],
      [3, 'Thermocouple T'],
      [10, 'Pt100'],
      [11, 'Pt1000'],
      [12, 'NTC'],
      [20, '4–20 mA'],
      [21, '0–10 V'],
    ],
    default: 0,
    visibleIf: null,
  });
});

test('CtrL is the control type, PID by default', () => {
  expect(parameter('PID480', 'CtrL')).toMatchObject({
    id: 'controlType',
    options: [
      [0, 'On/off'],
      [1, 'PID'],
    ],
    default: 1,
  });
});

test('Pb is the proportional band, shown with PID control', () => {
  expect(parameter('PID480', 'Pb')).toMatchObject({
    id: 'proportionalBand',
    label: 'Proportional band',
    scale: 1,
    min: 0.1,
    max: 999.9,
    default: 20,
    unit: '°C',
    visibleIf: {paramId: 'controlType', equals: 1},
  });
});

test('HY is the hysteresis, shown with on/off control', () => {
  expect(parameter('PID480', 'HY')).toMatchObject({
    id: 'hysteresis',
    label: 'Hysteresis',
    scale: 1,
    min: 0.1,
    max: 99.9,
    default: 1,
    unit: '°C',
    visibleIf: {paramId: 'controlType', equals: 0},
  });
});

test('oHi is the maximum output power', () => {
  expect(parameter('PID480', 'oHi')).toMatchObject({
    id: 'maxOutputPower',
    label: 'Maximum output power',
    scale: 1,
    min: 0,
    max: 100,
    default: 100,
    unit: '%',
    visibleIf: null,
  });
});

describe.each(['PID480', 'FRG320', 'DSP960'])('on %s', modelCode => {
  test('Addr is the Modbus address, shown with the serial port on', () => {
    expect(parameter(modelCode, 'Addr')).toMatchObject({
      id: 'modbusAddress',
      label: 'Modbus address',
      scale: 0,
      min: 1,
      max: 247,
      default: 1,
      visibleIf: {paramId: 'serialPort', equals: 1},
    });
  });

  test('bAud is the baud rate, stored in hundreds of bit/s', () => {
    expect(parameter(modelCode, 'bAud')).toMatchObject({
      id: 'baudRate',
      label: 'Baud rate',
      options: [
        [48, '4800 bit/s'],
        [96, '9600 bit/s'],
        [192, '19200 bit/s'],
        [384, '38400 bit/s'],
        [576, '57600 bit/s'],
        [1152, '115200 bit/s'],
      ],
      default: 192,
      visibleIf: {paramId: 'serialPort', equals: 1},
    });
  });
});

test('dI is the defrost interval', () => {
  expect(parameter('FRG320', 'dI')).toMatchObject({
    id: 'defrostInterval',
    label: 'Defrost interval',
    scale: 0,
    min: 0,
    max: 99,
    default: 8,
    unit: 'h',
    visibleIf: null,
  });
});

test('t1 is time 1, stored as milliseconds in four bytes', () => {
  expect(parameter('TMC720', 't1')).toMatchObject({
    id: 'time1',
    label: 'Time 1',
    length: 4,
    scale: 3,
    min: 0,
    max: 99999.999,
    default: 10,
    unit: 's',
    visibleIf: null,
  });
});
