import {toStored} from '../memory/values';
import {localParts, timeOfSample} from './sampleTimes';
import {extentOf, samplesIn} from './samples';

const MINUTE_SEC = 60;
const DAY_SEC = 24 * 60 * 60;
// A tick may fall between two values of a channel with three decimals.
const FINEST_TICK = {scale: 4};

const needsSeconds = ({intervalSec}) => intervalSec % MINUTE_SEC !== 0;

/** A number with only the decimals that it needs. */
export function axisNumber(value, format) {
  const digits = format.digits(FINEST_TICK, toStored(FINEST_TICK, value));
  return digits.replace(/[.,]?0+$/, '');
}

/**
 * The shortest time that tells a sample from the others, with `count` in view.
 * It avoids Intl, as the chart asks for every label at each step of a drag.
 */
export function axisTime(series, index, count) {
  const time = timeOfSample(series, index);
  const {month, day, hour, minute, second} = localParts(time);
  if ((count - 1) * series.intervalSec >= DAY_SEC) {
    return `${day}/${month} ${hour}:${minute}`;
  }
  return needsSeconds(series)
    ? `${hour}:${minute}:${second}`
    : `${hour}:${minute}`;
}

/** The times of the first and the last sample in view. */
export function periodText(series, {first, count}, format) {
  const from = timeOfSample(series, first);
  const to = timeOfSample(series, first + count - 1);
  const seconds = time =>
    needsSeconds(series) ? `:${localParts(time).second}` : '';

  const start = format.dateTime(from) + seconds(from);
  if (from.getTime() === to.getTime()) {
    return start;
  }
  const isOneDay = from.toDateString() === to.toDateString();
  const end = isOneDay ? format.time(to) : format.dateTime(to);
  return `${start} – ${end}${seconds(to)}`;
}

/** What a screen reader says in place of the lines. */
export function chartSummary(visible, slice, format) {
  const sentences = visible.map(series => {
    const channel = format.label(series);
    const extent = extentOf(samplesIn(series, slice));
    if (!extent) {
      return format.t('logger.summary.noSamples', {channel});
    }
    return format.t('logger.summary.extent', {
      channel,
      min: format.digits(series, toStored(series, extent.min)),
      max: format.value(series, toStored(series, extent.max)),
    });
  });
  return [format.t('logger.summary.chart'), ...sentences].join(' ');
}
