import type { ReactNode } from 'react';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { EventDetails } from '@/components/event/EventDetails';
import { ProgrammeScreen } from '@/layouts/ProgrammeScreen';
import type { ScreenProps } from '@/navigation/routes';
import { formatTitle } from '@/utils/formatters';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const { event } = route.params;
  return (
    <ProgrammeScreen
      title={formatTitle(event)}
      renderContent={layout => (
        <EventDetails event={event} layout={layout} notice={<ConnectionBanner />} />
      )}
    />
  );
}
