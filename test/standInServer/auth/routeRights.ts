import type { Right } from '../types';

export const WEB: Right[] = ['webInterface'];
export const DVR: Right[] = ['webInterface', 'dvr'];
export const ADMIN: Right[] = ['webInterface', 'admin'];
export const STREAMING: Right[] = ['streaming'];
