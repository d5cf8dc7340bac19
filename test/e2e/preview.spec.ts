import { TEST_LOGINS } from '@dev/credentials';
import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('the preview signs in to the demo server with the saved login', async ({ openApp }) => {
  const { server } = await openApp();

  await expect
    .poll(() =>
      server.requests.find(({ path, status }) => path === '/api/channel/grid' && status === 200),
    )
    .toMatchObject({ username: TEST_LOGINS.admin.username });
});
