import { MS_PER_SECOND } from '@/configs/time';

export function getNowSeconds(): number {
  return Math.floor(Date.now() / MS_PER_SECOND);
}
