import { t } from 'i18next';

import type {
  MediaCentreFailureKind,
  MediaCentreInfo,
  MediaCentreResult,
} from '@/models/mediaCentre';

/** The content of a notice or a toast. */
export interface MediaCentreReport {
  tone: 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

export function describeMediaCentreFailure(
  kind: MediaCentreFailureKind,
  name: string,
): MediaCentreReport {
  return {
    tone: kind === 'serverHasPassword' ? 'warning' : 'error',
    title: t(`settings:mediaCentreFailures.${kind}.title`, { name }),
    message: t(`settings:mediaCentreFailures.${kind}.message`),
  };
}

export function describeMediaCentreTest(
  result: MediaCentreResult<MediaCentreInfo>,
  name: string,
): MediaCentreReport {
  if (!result.isSuccess) {
    return describeMediaCentreFailure(result.failureKind, name);
  }
  const { productName, version } = result.value;
  return {
    tone: 'success',
    title: t('settings:mediaCentres.connected'),
    message: `${productName} ${version}`,
  };
}
