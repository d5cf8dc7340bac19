import { t } from 'i18next';
import { z } from 'zod';

import type { Server } from '@/models/server';
import { normalizeWebRoot, parseAddress } from '@/models/serverAddress';
import { hostField, limitedText, nameField, portField } from '@/utils/formFields';

const DEFAULT_PORT = 9981;
const DEFAULT_STREAM_PORT = 9982;

export const serverFormSchema = z
  .object({
    name: nameField,
    protocol: z.enum(['http', 'https']),
    host: hostField,
    port: portField,
    username: limitedText.trim(),
    password: limitedText,
    webRoot: limitedText.transform(normalizeWebRoot),
    streamPort: portField,
    defaultProfile: z.string().transform(name => name || undefined),
  })
  .refine(({ username, password }) => password === '' || username !== '', {
    path: ['username'],
    error: () => t('servers:invalid.usernameMissing'),
  });

export type ServerFormValues = z.input<typeof serverFormSchema>;

export function createFormValues(server: Server | undefined, password: string): ServerFormValues {
  return {
    name: server?.name ?? '',
    protocol: server?.protocol ?? 'http',
    host: server?.host ?? '',
    port: String(server?.port ?? DEFAULT_PORT),
    username: server?.username ?? '',
    password,
    webRoot: server?.webRoot ?? '',
    streamPort: String(server?.streamPort ?? DEFAULT_STREAM_PORT),
    defaultProfile: server?.defaultProfile ?? '',
  };
}

/** Moves each part of an address in the host field to its own field. */
export function distributeAddress(values: ServerFormValues): ServerFormValues {
  const address = parseAddress(values.host);
  if (!address) {
    return values;
  }
  return {
    ...values,
    host: address.host,
    protocol: address.protocol ?? values.protocol,
    port: address.port?.toString() ?? values.port,
    webRoot: address.webRoot ?? values.webRoot,
    username: address.username ?? values.username,
    password: address.password ?? values.password,
  };
}
