import type { ReactNode } from 'react';

import type { ConnectionStatus } from '@/models/server';
import type { ColorName } from '@/themes';

import { Dot } from './Dot';

const STATUS_COLORS: Record<ConnectionStatus, ColorName> = {
  ok: 'success',
  unreachable: 'warning',
  auth: 'record',
  unknown: 'outline',
};

export function ConnectionDot({ status }: { status: ConnectionStatus }): ReactNode {
  return <Dot color={STATUS_COLORS[status]} />;
}
