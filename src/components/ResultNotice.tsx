import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Notice, type NoticeProps } from './Notice';

/** The outcome of a form's action. A screen reader announces it. */
export function ResultNotice(noticeProps: NoticeProps): ReactNode {
  useAnnouncement(`${noticeProps.title}. ${noticeProps.message ?? ''}`);
  return <Notice {...noticeProps} />;
}
