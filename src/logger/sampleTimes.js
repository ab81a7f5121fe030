export function timeOfSample({startAt, intervalSec}, index) {
  return new Date(startAt.getTime() + index * intervalSec * 1000);
}

const twoDigits = number => String(number).padStart(2, '0');

/** A moment on the phone's clock, as texts of fixed width. */
export function localParts(date) {
  return {
    year: String(date.getFullYear()),
    month: twoDigits(date.getMonth() + 1),
    day: twoDigits(date.getDate()),
    hour: twoDigits(date.getHours()),
    minute: twoDigits(date.getMinutes()),
    second: twoDigits(date.getSeconds()),
  };
}
