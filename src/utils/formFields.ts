import { t } from 'i18next';
import { z } from 'zod';

import { parseAddress, parsePort } from '@/models/serverAddress';

const MAX_NAME_LENGTH = 60;
const MAX_TEXT_LENGTH = 255;

function limitLength(count: number): z.ZodString {
  return z.string().max(count, { error: () => t('invalid.tooLong', { count }) });
}

/** The rules that the server and media centre forms share. Each message is ready to display. */
export const limitedText = limitLength(MAX_TEXT_LENGTH);

export const nameField = limitLength(MAX_NAME_LENGTH)
  .trim()
  .min(1, { error: () => t('invalid.name') });

export const hostField = z
  .string()
  .trim()
  .min(1, { error: () => t('invalid.hostMissing') })
  .transform(text => parseAddress(text)?.host)
  .pipe(z.string({ error: () => t('invalid.host') }));

export const portField = z
  .string()
  .transform(parsePort)
  .pipe(z.number({ error: () => t('invalid.port') }));
