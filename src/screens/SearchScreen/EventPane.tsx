import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EventDetails } from '@/components/event/EventDetails';
import { useListPadding } from '@/layouts/Screen';
import type { EpgEvent } from '@/models/epgEvent';

/** The selected result, beside the list in a wide window. */
export function EventPane({ event }: { event: EpgEvent }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useListPadding()}>
      <EventDetails event={event} layout="stack" />
    </ScrollView>
  );
}
