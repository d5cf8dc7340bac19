import { secondsInHour, secondsInMinute } from 'date-fns/constants';

/** `4:05`, or `1:04:05` from one hour. */
export function formatPosition(positionSeconds: number): string {
  const hours = Math.floor(positionSeconds / secondsInHour);
  const minutes = Math.floor((positionSeconds % secondsInHour) / secondsInMinute);
  const seconds = padDigits(Math.floor(positionSeconds % secondsInMinute));
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
