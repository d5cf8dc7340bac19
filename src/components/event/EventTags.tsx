import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EpgEvent } from '@/models/epgEvent';

import { Badge } from '../Badge';

const PERCENT_PER_RATING_POINT = 10;

/** The genre, year, ratings and flags, as far as the guide has them. */
export function EventTags({ event }: { event: EpgEvent }): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const { genre, year, minimumAge, starRatingPercent, flags = [] } = event;
  const tags = [
    genre && t(`common:genres.${genre}`),
    year && String(year),
    minimumAge && t('minimumAge', { minimumAge }),
    starRatingPercent &&
      t('rating', { points: Math.round(starRatingPercent) / PERCENT_PER_RATING_POINT }),
    ...flags.map(flag => t(`flags.${flag}`)),
  ].filter(tag => typeof tag === 'string');
  if (tags.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {tags.map(tag => (
        <Badge key={tag} title={tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
