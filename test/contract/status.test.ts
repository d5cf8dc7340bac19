import { describeContract } from './support/describeContract';

function getOutcome(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => 'allowed',
    error => error.kind,
  );
}

describeContract('status', context => {
  it.each(['getInputs', 'getMuxes'] as const)(
    'allows %s only to an administrator',
    async method => {
      const { status, info } = context.client;

      expect(await getOutcome(status[method]())).toBe(
        info.rights.isAdmin ? 'allowed' : 'forbidden',
      );
    },
  );

  it('allows getSubscriptions only to an administrator, where the server has them', async () => {
    const { status, info } = context.client;
    const isForbidden = info.capabilities.subscriptions && !info.rights.isAdmin;

    expect(await getOutcome(status.getSubscriptions())).toBe(isForbidden ? 'forbidden' : 'allowed');
  });

  it('opens a mailbox', async () => {
    const { mailboxId } = await context.client.status.pollNotifications(undefined);

    expect(mailboxId).not.toBe('');
  });

  it('replaces a mailbox that the server no longer has', async () => {
    const expiredId = '0'.repeat(40);

    const { mailboxId } = await context.client.status.pollNotifications(expiredId);

    expect(mailboxId).not.toBe(expiredId);
  });
});
