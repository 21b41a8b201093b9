import { secondsInHour, secondsInMinute } from 'date-fns/constants';

/** "0:54", "18:42" or "1:05:00". */
export function formatTimer(totalSeconds: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = padDigits(totalSeconds % secondsInMinute);
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
