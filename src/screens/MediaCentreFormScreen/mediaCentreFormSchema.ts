import { t } from 'i18next';
import { z } from 'zod';

import type { MediaCentre } from '@/models/mediaCentre';
import { parseAddress } from '@/models/serverAddress';
import { hostField, limitedText, nameField, portField } from '@/utils/formFields';

const KODI_DEFAULT_PORT = 8080;
const KODI_DEFAULT_USERNAME = 'kodi';

export const mediaCentreFormSchema = z.object({
  name: nameField,
  host: z
    .string()
    .refine(text => !isHttpsAddress(text), { error: () => t('settings:mediaCentreForm.httpsHost') })
    .pipe(hostField),
  port: portField,
  username: limitedText.trim(),
  password: limitedText,
});

export type MediaCentreFormValues = z.input<typeof mediaCentreFormSchema>;

export function createFormValues(
  mediaCentre: MediaCentre | undefined,
  password: string,
): MediaCentreFormValues {
  return {
    name: mediaCentre?.name ?? '',
    host: mediaCentre?.host ?? '',
    port: String(mediaCentre?.port ?? KODI_DEFAULT_PORT),
    username: mediaCentre?.username ?? KODI_DEFAULT_USERNAME,
    password,
  };
}

/** Moves each part of an address in the host field to its own field. An invalid one stays there. */
export function distributeAddress(values: MediaCentreFormValues): MediaCentreFormValues {
  const address = parseAddress(values.host);
  if (!address || isHttpsAddress(values.host)) {
    return values;
  }
  const {
    host,
    port = values.port,
    username = values.username,
    password = values.password,
  } = address;
  return { ...values, host, port: String(port), username, password };
}

function isHttpsAddress(text: string): boolean {
  return parseAddress(text)?.protocol === 'https';
}
