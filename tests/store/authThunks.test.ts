import { baseApi } from '@/store/api/baseApi';
import { createReduxStore } from '@/store/createReduxStore';
import { clearAuthSession } from '@/store/thunks/authThunks';

import { createStubDevice } from '../support/stubDevice';

test('clearAuthSession keeps the offline and background state', () => {
  const store = createReduxStore(createStubDevice('').adapters);
  store.dispatch(baseApi.internalActions.onOffline());
  store.dispatch(baseApi.internalActions.onFocusLost());

  store.dispatch(clearAuthSession(null));

  expect(store.getState().api.config).toMatchObject({ online: false, focused: false });
});
