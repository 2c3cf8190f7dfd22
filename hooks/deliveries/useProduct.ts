import { useListProductsQuery, type Product } from '@/store/api/generatedApi';
import { useAppSelector } from '@/store/hooks';

/** Returns what the organisation remembers of `barcode`. A recent product is known offline. */
export function useProduct(barcode: string): Product | undefined {
  // The reply is merged into `recentProducts`.
  useListProductsQuery({ barcode });
  return useAppSelector((state) =>
    state.recentProducts.products.find((product) => product.barcode === barcode),
  );
}
