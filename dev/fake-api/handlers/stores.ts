import type { Page } from '../../../server/src/http/pagination.ts';
import type { Store } from '../../../server/src/modules/stores/schemas.ts';
import type { FakeHandlers } from '../handler.ts';

export const storeHandlers: FakeHandlers = {
  listStores({ state }): Page<Store> {
    return { items: state.stores, nextCursor: null };
  },
};
