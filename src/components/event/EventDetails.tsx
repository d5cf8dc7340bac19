import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useAppSelector } from '@/hooks/useStore';
import { type EpgEvent, isRunning } from '@/models/epgEvent';
import { selectChannel } from '@/store/channels/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { spacing } from '@/themes';

import { Artwork } from '../Artwork';
import { LiveProgressBar } from '../ProgressBar';
import { RecordButton } from '../recording/RecordButton';
import { EventLinks } from './EventLinks';
import { EventSummary } from './EventSummary';
import { OtherAirings } from './OtherAirings';

/** Above the text on a tablet, where 16:9 would leave little room for it. */
const BANNER_ASPECT_RATIO = 2.15;

interface EventDetailsProps {
  event: EpgEvent;
  /** `stack` has the artwork above the text, and `columns` beside it. */
  layout: 'stack' | 'columns';
  /** Stands directly above the text, such as the connection banner. */
  notice?: ReactNode;
}

/** The content of Event detail, for a scroll view. */
export function EventDetails({ event, layout, notice }: EventDetailsProps): ReactNode {
  const { isCompact, isShort } = useBreakpoint();
  const channel = useAppSelector(state => selectChannel(state, event.channelUuid));
  const isLive = useAppSelector(state => isRunning(event, selectNowSeconds(state)));
  const textStyle = !isCompact && !isShort && styles.tabletText;

  const artwork = (
    <Artwork
      programme={event}
      channel={channel}
      footer={isLive && <LiveProgressBar range={event} />}
      style={layout === 'stack' && !isCompact && styles.banner}
    />
  );
  const summary = (
    <>
      <EventSummary event={event} channel={channel} />
      <EventLinks event={event} channel={channel} />
    </>
  );
  const otherAirings = <OtherAirings current={event} renderAction={renderRecordButton} />;

  if (layout === 'stack') {
    return (
      <>
        {artwork}
        {notice}
        <View style={textStyle}>
          {summary}
          {otherAirings}
        </View>
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={[styles.textColumn, textStyle]}>
        {notice}
        {summary}
      </View>
      <View style={styles.artworkColumn}>
        {artwork}
        {otherAirings}
      </View>
    </View>
  );
}

function renderRecordButton(event: EpgEvent): ReactNode {
  return <RecordButton event={event} isSmall />;
}

const styles = StyleSheet.create({
  banner: { aspectRatio: BANNER_ASPECT_RATIO },
  tabletText: { paddingHorizontal: spacing.lg, marginTop: spacing.sm },
  columns: { flexDirection: 'row' },
  // The padding leaves room for the back button.
  textColumn: { flex: 1, paddingTop: 48 },
  artworkColumn: { width: '45%' },
});
