import type { LineProduct } from '../../server/src/domain/deliveryLines.ts';

export interface SeedProduct extends LineProduct {
  /** A delivery holds a multiple of this quantity. */
  orderQuantity: number;
}

/** Returns an EAN-13 with the prefix 20, which GS1 reserves for in-store codes. */
function createBarcode(productIndex: number): string {
  const digits = String(204_718_300_000 + productIndex * 1373);
  const checksum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (checksum % 10)) % 10}`;
}

type ProductRow = [
  name: string,
  unit: LineProduct['unit'],
  orderQuantity: number,
  barcode?: string,
];

/** The rows with a barcode are the sample codes of the preview's stub scanner. */
const PRODUCT_ROWS: ProductRow[] = [
  ['Oat milk 1 l', 'pcs', 12, '5012345678900'],
  ['Espresso beans', 'kg', 2.5, '4006381333931'],
  ['Sparkling water', 'box', 5, '96385074'],
  ['Paper cups', 'pack', 3, '0036000291452'],
  ['Whole milk', 'l', 10],
  ['Sourdough loaf', 'pcs', 8],
  ['Butter croissants', 'box', 2],
  ['Free-range eggs', 'box', 6],
  ['Mature cheddar', 'kg', 1.5],
  ['Salted butter 250 g', 'pcs', 10],
  ['Greek yoghurt 500 g', 'pcs', 6],
  ['Bananas', 'kg', 4.5],
  ['Cox apples', 'kg', 5],
  ['Vine tomatoes', 'kg', 2.25],
  ['Fresh orange juice', 'l', 6],
  ['Sea salt crisps', 'box', 2],
  ['Dark chocolate 70%', 'pack', 4],
  ['Earl Grey tea', 'pack', 6],
  ['Strawberry jam', 'pcs', 6],
  ['Porridge oats 1 kg', 'pcs', 8],
  ['Olive oil 500 ml', 'pcs', 6],
  ['Ginger beer', 'box', 3],
  ['Kitchen roll', 'pack', 4],
  ['Paper carrier bags', 'pack', 2],
];

export const SEED_PRODUCTS = PRODUCT_ROWS.map<SeedProduct>(
  ([productName, unit, orderQuantity, barcode], productIndex) => ({
    productName,
    unit,
    orderQuantity,
    barcode: barcode ?? createBarcode(productIndex),
  }),
);

export const SAMPLE_PRODUCTS = SEED_PRODUCTS.slice(0, 4);
