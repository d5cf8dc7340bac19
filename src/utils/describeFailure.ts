import { t } from 'i18next';

import type { Failure } from '@/models/failure';

export interface FailureDescription {
  title: string;
  /** The cause, and what the user can do about it. */
  message: string;
}

export function describeFailure({ kind, httpStatus }: Failure): FailureDescription {
  return {
    title: t(`errors:${kind}.title`),
    message: t(`errors:${kind}.message`, { httpStatus }),
  };
}
