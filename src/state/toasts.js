import {atom} from 'jotai';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {asFailure} from '../constants/failures';
import {formatAtom} from './language';

const FAILURE_TOAST_MS = 8000;

function showToast(toast) {
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(toast.text1);
}

export function showSuccess(text) {
  showToast({type: 'success', text1: text});
}

export const showFailureAtom = atom(null, (get, set, error) => {
  const {title, advice} = get(formatAtom).failure(asFailure(error));
  showToast({
    type: 'error',
    text1: title,
    text2: advice,
    visibilityTime: FAILURE_TOAST_MS,
  });
});
