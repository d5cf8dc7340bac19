import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useAppSelector } from '@/hooks/useStore';
import { type Channel, formatChannelLabel } from '@/models/channel';
import { selectCurrentEvent } from '@/store/guide/selectors';
import { sizes, spacing } from '@/themes';
import { formatTitle } from '@/utils/formatters';

import { AppText } from '../AppText';
import { Artwork } from '../Artwork';
import { EventOverline } from '../event/EventOverline';
import { BANNER_ASPECT_RATIO } from '../programme/ProgrammeLayout';
import { LiveProgressBar } from '../ProgressBar';
import { RecordNowButton } from '../recording/RecordNowButton';
import { Touchable } from '../Touchable';
import { FavouriteButton } from './FavouriteButton';
import { WatchButton } from './WatchButton';

interface ChannelHeroProps {
  channel: Channel;
  /** In a split view, which has no header for the channel's name and star. */
  isPane: boolean;
}

/** What the channel is showing now, with Watch and Record. */
export function ChannelHero({ channel, isPane }: ChannelHeroProps): ReactNode {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { isCompact, isWide, isShort } = useBreakpoint();
  const event = useAppSelector(state => selectCurrentEvent(state, channel.uuid));
  const isSideBySide = !isWide && (!isCompact || isShort);
  const titleVariant = isCompact || isShort ? 'heading' : 'title';

  return (
    <View style={[styles.hero, !isPane && styles.gutter, isSideBySide && styles.sideBySide]}>
      <Artwork
        programme={event}
        channel={channel}
        footer={event && <LiveProgressBar range={event} />}
        style={[isPane && styles.paneArtwork, isSideBySide && styles.sideArtwork]}
      />
      <View style={[styles.details, isPane && styles.paneDetails, isSideBySide && styles.filling]}>
        {event ? (
          <Touchable
            label={formatTitle(event)}
            onPress={() => navigation.navigate('EventDetail', { event })}
            style={styles.summary}
          >
            <EventOverline event={event} channel={isPane ? channel : undefined} />
            <AppText variant={titleVariant} numberOfLines={2}>
              {formatTitle(event)}
            </AppText>
            {event.description && (isWide || isSideBySide) ? (
              <AppText color="textBody" numberOfLines={2}>
                {event.description}
              </AppText>
            ) : null}
          </Touchable>
        ) : (
          <AppText variant={titleVariant}>
            {isPane ? formatChannelLabel(channel) : t('liveTv')}
          </AppText>
        )}
        <View style={styles.buttons}>
          <WatchButton
            channelUuid={channel.uuid}
            style={isCompact ? styles.flexGrow : styles.watchButton}
          />
          <RecordNowButton channel={channel} style={isCompact && styles.flexGrow} />
          {isPane && <FavouriteButton channelUuid={channel.uuid} variant="outlined" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, paddingBottom: spacing.sm },
  gutter: { paddingHorizontal: sizes.gutter },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  paneArtwork: { aspectRatio: BANNER_ASPECT_RATIO },
  sideArtwork: { width: '44%', maxWidth: 440 },
  details: { gap: spacing.md },
  paneDetails: { paddingHorizontal: spacing.xxl, paddingTop: spacing.sm },
  filling: { flex: 1 },
  summary: { minHeight: sizes.touchTarget, gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  flexGrow: { flexGrow: 1 },
  watchButton: { minWidth: 128 },
});
