import {NfcError} from 'react-native-nfc-manager';
import {Failure, FailureCode} from '../../constants/failures';

const CODES_BY_CLASS = [
  {errorClass: NfcError.UserCancel, code: FailureCode.cancelled},
  {errorClass: NfcError.Timeout, code: FailureCode.sheetTimedOut},
  {errorClass: NfcError.SystemBusy, code: FailureCode.radioBusy},
  {errorClass: NfcError.RadioDisabled, code: FailureCode.nfcOff},
];

const NO_HARDWARE_MESSAGES = ['no nfc support', 'Not support in this device'];

/** Our failure for a library error. One that names no reason gets `fallbackCode`. */
export function toFailure(error, fallbackCode) {
  if (error instanceof Failure) {
    return error;
  }
  const known = CODES_BY_CLASS.find(row => error instanceof row.errorClass);
  return new Failure(known?.code ?? fallbackCode, {}, error);
}

export function meansNoHardware(error) {
  return NO_HARDWARE_MESSAGES.includes(error.message);
}

export function ignoreError() {}
