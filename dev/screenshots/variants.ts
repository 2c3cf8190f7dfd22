const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'light', viewport: PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'dark', viewport: PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'small-dark', viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'small-light', viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'small-large-text', viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
  { name: 'large-text', viewport: PHONE, colorScheme: 'light', fontScale: 2 },
];

/** `nameList` is comma-separated. Without it, every variant is returned. */
export function selectVariants(nameList) {
  if (!nameList) return VARIANTS;
  return nameList.split(',').map((variantName) => {
    const variant = VARIANTS.find(({ name }) => name === variantName.trim());
    const validNames = VARIANTS.map(({ name }) => name).join(', ');
    if (!variant) throw new Error(`variantName (${variantName}) must be one of ${validNames}`);
    return variant;
  });
}
