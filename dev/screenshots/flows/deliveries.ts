import {
  closeSheet,
  fillField,
  pressButton,
  scanCode,
  scanSampleCode,
  setOffline,
  toggleCheckbox,
  waitForText,
} from '../steps.ts';

export const DELIVERY_FLOWS = [
  {
    login: 'employee',
    scenes: {
      'draft-store': [pressButton(/^New Delivery/)],
      'draft-empty': [pressButton(/^High Street/)],
      'draft-line-invalid': [scanSampleCode('EAN-13'), pressButton('Add line')],
      'draft-barcode': [
        fillField('Quantity', '24'),
        pressButton('Add line'),
        pressButton('Type a barcode'),
        fillField('Barcode', '96385074'),
      ],
      draft: [pressButton('Next'), fillField('Quantity', '10'), pressButton('Add line')],
      'draft-line': [pressButton(/^Oat milk/)],
      'draft-options': [closeSheet(), pressButton('Delivery options')],
      'draft-note': [pressButton(/^Note/), fillField('Note', 'One pallet was damp')],
      'draft-offline': [pressButton('Save'), setOffline()],
      'draft-submit': [pressButton('Submit 2 lines')],
      'draft-queued': [pressButton('Submit')],
    },
  },
  { login: 'employee', path: '/my-deliveries', scenes: { 'my-deliveries': [] } },
  { login: 'employee', path: '/drafts/missing', scenes: { 'draft-missing': [] } },
  {
    login: 'owner',
    path: '/deliveries',
    scenes: {
      deliveries: [],
      'delivery-discrepancy': [pressButton(/^Riverside.*Discrepancy$/)],
      'delivery-verified': [pressButton('Back'), pressButton(/^Station Road.*Verified$/)],
      'draft-correction': [pressButton('Record a correction')],
    },
  },
  {
    login: 'owner',
    path: '/deliveries',
    scenes: {
      'delivery-submitted': [pressButton(/11:20 Submitted$/)],
      'verify-long': [pressButton('Verify delivery')],
      'verify-no-matches': [pressButton('Search the lines'), fillField('Name or barcode', 'zzz')],
      'verify-camera': [pressButton('Scan an item')],
      'verify-unlisted': [scanCode('SKU-404')],
      'verify-offline': [closeSheet(), pressButton('Close the camera'), setOffline()],
    },
  },
  {
    login: 'manager',
    path: '/deliveries',
    scenes: {
      'deliveries-manager': [],
      'verify-line': [
        pressButton(/12:31 Submitted$/),
        toggleCheckbox('Oat milk'),
        toggleCheckbox('Espresso'),
        pressButton(/^Sparkling.*one less$/),
        pressButton('Add a note'),
      ],
      verify: [
        fillField('Flag with a note', 'One box missing from the pallet'),
        pressButton('Save'),
      ],
      'verify-summary': [pressButton('Rest as sent'), pressButton('Confirm')],
      'verify-outcome': [pressButton('Confirm with Discrepancy'), waitForText('View delivery')],
    },
  },
];
