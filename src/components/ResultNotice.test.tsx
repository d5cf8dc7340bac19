import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { ResultNotice } from './ResultNotice';

it('is announced explicitly only on iOS, which has no live regions', () => {
  render(<ResultNotice tone="success" title="Connected" message="Tvheadend 4.3" />);

  const texts = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([text]) => text,
  );

  expect(texts).toEqual(Platform.OS === 'ios' ? ['Connected. Tvheadend 4.3'] : []);
});
