import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ResultNotice } from '@/components/ResultNotice';
import { isConnectionFailure } from '@/models/failure';
import { parsePort } from '@/models/serverAddress';
import type { CommandResult } from '@/store/commands';
import type { ServerTestResult } from '@/store/servers/commands';
import { describeFailure } from '@/utils/describeFailure';
import { joinDetails } from '@/utils/text';

import type { ServerFormState } from './useServerForm';

interface TestResultNoticeProps {
  result: CommandResult<ServerTestResult>;
  control: ServerFormState['control'];
}

export function TestResultNotice({ result, control }: TestResultNoticeProps): ReactNode {
  const { t } = useTranslation(['servers', 'common']);
  const [protocol, port, streamPort] = useWatch({
    control,
    name: ['protocol', 'port', 'streamPort'],
  });
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status === 'succeeded') {
    const { info, channelCount } = result.value;
    const message = joinDetails(
      t('common:serverVersion', { version: info.version }),
      t('test.channelCount', { count: channelCount }),
    );
    return <ResultNotice tone="success" title={t('test.connected')} message={message} />;
  }

  const { failure } = result;
  const { title, message } = describeFailure(failure);
  const hasNoTvheadendAnswer = isConnectionFailure(failure) || failure.kind === 'notTvheadend';
  if (hasNoTvheadendAnswer && parsePort(port) === parsePort(streamPort)) {
    return <ResultNotice tone="error" title={title} message={t('test.streamPort', { port })} />;
  }
  // The platforms report a closed port and an untrusted certificate as the same network error.
  const likelyCauses = t(protocol === 'https' ? 'test.unreachableHttps' : 'test.unreachableHttp');
  return (
    <ResultNotice
      tone="error"
      title={title}
      message={isConnectionFailure(failure) ? likelyCauses : message}
    />
  );
}
