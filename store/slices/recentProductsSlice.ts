import { createSlice, current } from '@reduxjs/toolkit';

import { api, type Product } from '../api/generatedApi';

import { signedIn, signedOut } from './authSlice';
import { lineSaved } from './draftsSlice';

const MAX_PRODUCT_COUNT = 2000;

/** Lets a scan fill in a name and unit offline. Separate from `offlineCache`, which is saved often. */
interface RecentProductsState {
  orgId: string | null;
  /** Most recently seen first. */
  products: Product[];
}

const initialState: RecentProductsState = { orgId: null, products: [] };

function mergeProducts(state: RecentProductsState, products: Product[]): void {
  if (products.length === 0) return;
  const barcodes = new Set(products.map(({ barcode }) => barcode));
  // `current` avoids an Immer proxy for each product.
  const otherProducts = current(state).products.filter(({ barcode }) => !barcodes.has(barcode));
  state.products = [...products, ...otherProducts].slice(0, MAX_PRODUCT_COUNT);
}

export const recentProductsSlice = createSlice({
  name: 'recentProducts',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state, { payload: { orgId } }) =>
        state.orgId === orgId ? state : { orgId, products: [] },
      )
      .addCase(lineSaved, (state, { payload }) => {
        const { barcode, productName: name, unit } = payload.line;
        if (name) mergeProducts(state, [{ barcode, name, unit }]);
      })
      .addMatcher(api.endpoints.listProducts.matchFulfilled, (state, { payload }) =>
        mergeProducts(state, payload.items),
      );
  },
});
