import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordingControl } from '@/hooks/recording/useEventRecording';

import { Button, type ButtonProps } from '../Button';
import { Dot } from '../Dot';
import { Icon } from '../Icon';

export type RecordButtonAppearance = Pick<ButtonProps, 'isSmall' | 'style'>;

interface RecordingControlButtonProps extends RecordButtonAppearance {
  control: RecordingControl;
  /** The title while nothing is scheduled. */
  recordTitle: string;
  /** Tells the buttons of a list apart for a screen reader. */
  subject?: string;
}

export function RecordingControlButton({
  control: { recording, isAvailable, isDisabled, isPending, toggle },
  recordTitle,
  subject,
  ...appearance
}: RecordingControlButtonProps): ReactNode {
  const { t } = useTranslation(['recordings', 'common']);
  if (!isAvailable) {
    return null;
  }

  let content: Pick<ButtonProps, 'title' | 'label' | 'leading'> = {
    title: recordTitle,
    leading: <Dot />,
  };
  if (recording?.status === 'scheduled') {
    // A small button stands in a row that has no badge, so it shows the state instead.
    content = {
      title: t(appearance.isSmall ? 'common:scheduled' : 'cancel.shortAction'),
      label: appearance.isSmall ? undefined : t('cancel.action'),
      leading: <Icon name="clock" size={16} color="record" />,
    };
  } else if (recording) {
    content = {
      title: t('stop.shortAction'),
      label: t('stop.action'),
      leading: <Icon name="circle-stop" size={18} color="record" />,
    };
  }
  const name = content.label ?? content.title;
  return (
    <Button
      {...content}
      label={subject ? `${name}: ${subject}` : name}
      disabled={isDisabled}
      isPending={isPending}
      onPress={toggle}
      {...appearance}
    />
  );
}
