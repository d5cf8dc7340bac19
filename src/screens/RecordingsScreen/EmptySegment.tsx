import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { RecordingSegment } from '@/models/recordingSections';

const SEGMENT_ICONS = {
  upcoming: 'clock',
  finished: 'circle-dot',
  failed: 'circle-check',
} as const;

interface EmptySegmentProps {
  segment: RecordingSegment;
  filterText: string;
  onClearFilter: () => void;
}

export function EmptySegment({ segment, filterText, onClearFilter }: EmptySegmentProps): ReactNode {
  const { t } = useTranslation('recordings');
  const navigation = useNavigation();
  if (filterText !== '') {
    return (
      <EmptyState
        icon="search-x"
        title={t('empty.noMatch.title')}
        message={t('empty.noMatch.message', {
          segment: t(`segments.${segment}`),
          text: filterText,
        })}
        action={{ title: t('empty.noMatch.action'), onPress: onClearFilter }}
      />
    );
  }
  const guideAction = {
    title: t('empty.openGuide'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Guide' }),
  };
  return (
    <EmptyState
      icon={SEGMENT_ICONS[segment]}
      title={t(`empty.${segment}.title`)}
      message={t(`empty.${segment}.message`)}
      action={segment === 'failed' ? undefined : guideAction}
    />
  );
}
