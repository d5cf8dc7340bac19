import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/configs/time';

/** `4:05`, or `1:04:05` from one hour. */
export function formatPosition(positionSeconds: number): string {
  const hours = Math.floor(positionSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((positionSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padDigits(Math.floor(positionSeconds % SECONDS_PER_MINUTE));
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
