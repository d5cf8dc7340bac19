import { type CachedListState, createCachedList } from './cachedList';

interface Item {
  uuid: string;
  name?: string;
}

const list = createCachedList<Item>('items', jest.fn(), item => item.uuid);

function receiveItems(items: Item[], state?: CachedListState<Item>) {
  return list.reducer(state, list.received({ items, fetchTime: 1 }));
}

it('keeps the identity of an unchanged item beside a changed one', () => {
  const state = receiveItems([{ uuid: 'a' }, { uuid: 'b' }]);

  const { items } = receiveItems([{ uuid: 'a' }, { uuid: 'b', name: 'New' }], state);

  expect(items[0]).toBe(state.items[0]);
  expect(items[1]).toEqual({ uuid: 'b', name: 'New' });
});

it('keeps the identity of a cached list that only lacks undefined fields', () => {
  const state = receiveItems([{ uuid: 'a' }]);

  const { items } = receiveItems([{ uuid: 'a', name: undefined }], state);

  expect(items).toBe(state.items);
});
