import { WRONG_PASSWORD } from '@dev/credentials';

import { connectTvServer } from './support/connections';
import { describeContract } from './support/describeContract';

describeContract('sign-in', context => {
  it('reports a version for display', () => {
    expect(context.client.info.version).toMatch(/^[34]\.\d+(\.\d+)?$/);
  });

  it('reports the DVR right', () => {
    expect(context.client.info.rights.canRecord).toBe(true);
  });

  it('rejects a wrong password', async () => {
    const login = { ...context.login, password: WRONG_PASSWORD };

    await expect(connectTvServer(login)).rejects.toMatchObject({ kind: 'auth' });
  });
});
