import { useEffect, useState } from 'react';

import { CONTROLS_HIDE_DELAY_MS } from '@/configs/playback';

export interface ControlsVisibility {
  isVisible: boolean;
  /** Shows the controls and restarts the delay after which they hide. */
  show(): void;
  /** Shows the controls until the next `show` or `hide`. */
  showIndefinitely(): void;
  hide(): void;
}

export function useControlsVisibility(canHide: boolean): ControlsVisibility {
  // An object, so that a repeated `show` is a change of state and restarts the timer.
  const [request, setRequest] = useState<{ mode: 'timed' | 'indefinite' | 'hidden' }>({
    mode: 'timed',
  });

  useEffect(() => {
    if (!canHide || request.mode !== 'timed') {
      return undefined;
    }
    const timer = setTimeout(() => setRequest({ mode: 'hidden' }), CONTROLS_HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canHide, request]);

  return {
    isVisible: !canHide || request.mode !== 'hidden',
    show: () => setRequest({ mode: 'timed' }),
    showIndefinitely: () => setRequest({ mode: 'indefinite' }),
    hide: () => setRequest({ mode: 'hidden' }),
  };
}
