export const drafts = {
  newTitle: 'New Delivery',
  newHint: 'Scan stock in for any store',
  correctionTitle: 'Correction',
  title: 'Delivery',

  // Choosing the store
  storeQuestion: 'Which store is it for?',
  storeLabelHint: "Point at the store's label",
  ownStores: 'Your stores',
  otherStores: 'Other stores',
  clockedInHere: "You're here",
  unfinishedReminder: {
    one: 'You have 1 unfinished delivery.',
    other: 'You have %{count} unfinished deliveries.',
  },
  noStoresMessage: 'A delivery needs a store. Ask the owner to add one.',
  notAStoreLabel: "That isn't a store's label. Scan the printed one, or choose from the list.",
  unknownStoreLabel: "That label isn't from one of your business's stores.",
  archivedStoreLabel: '%{storeName} is archived and takes no deliveries.',

  // Barcodes
  barcode: 'Barcode',
  barcodeHint: 'Point at a barcode',
  typeBarcode: 'Type a barcode',
  typeFirstBarcode: 'Type the first barcode',
  showLetterKeys: 'Type letters',
  showDigitKeys: 'Type digits',
  barcodeRequired: 'Enter the code printed under the bars.',
  notAProduct: "That's a store's code, not a product's.",
  wrongCheckDigit: "These digits don't add up to a valid barcode. Check them against the label.",
  useAnyway: 'Use it anyway',
  next: 'Next',

  // Lines
  noLinesTitle: 'No lines yet',
  noLinesMessage: 'Scan each item, or type its barcode. Everything is saved as you go.',
  newLine: 'New line',
  addLine: 'Add line',
  editLine: 'Edit line',
  deleteLine: 'Delete line',
  addOtherUnit: 'Add in another unit',
  lineDeleted: '%{product} deleted',
  quantity: 'Quantity',
  unit: 'Unit',
  productName: 'Product name',
  unnamedProduct: 'Unnamed item',
  lineLimitTitle: 'This delivery is full',
  lineLimitMessage: 'A delivery can have 1,000 lines. Submit this one, then start another.',

  // The draft
  savedAtStore: '%{storeName} · draft saved',
  correctionOf: 'This corrects delivery No. %{number}.',
  options: 'Delivery options',
  noteHint: 'Supplier, invoice or any damage',
  noteTitle: 'Delivery note',
  changeStore: 'Change store',
  discardDraft: 'Discard draft',
  discardHint: 'Remove it from this phone',
  discardTitle: 'Discard this draft?',
  discardMessage: "It hasn't been sent, and you can't get it back.",
  missingTitle: "This draft isn't here",
  missingMessage: 'It has been sent or discarded.',

  // Submitting
  submitLines: { one: 'Submit 1 line', other: 'Submit %{count} lines' },
  submit: 'Submit',
  submitTitle: 'Submit this delivery?',
  submitMessage: {
    one: "1 line for %{storeName}. You can't change it afterwards.",
    other: "%{count} lines for %{storeName}. You can't change them afterwards.",
  },
  offlineHint: "You're offline. Tap Submit and we'll send it when you reconnect.",
  syncStates: {
    sending: 'Sending…',
    offline: "Saved on this phone. We'll send it when you reconnect.",
    retrying: "Can't reach Awning. It's saved on this phone, and we'll keep trying.",
  },
  unsentWarning: {
    one: "1 delivery hasn't been sent. It will wait on this device until you open this business here again.",
    other:
      "%{count} deliveries haven't been sent. They will wait on this device until you open this business here again.",
  },
  retryNow: 'Try now',
  queued: 'Delivery saved',
  submitted: 'Delivery No. %{number} submitted',
  refused: "A delivery couldn't be sent",
  open: 'Open',
  refusals: {
    STORE_ARCHIVED: 'This store is archived. Choose another store.',
    DELIVERY_CONFLICT:
      'A different version of this has already been sent. Submit again only if it is a separate delivery.',
    CORRECTED_DELIVERY_NOT_FOUND:
      "We couldn't find the delivery that this corrects. Submit again to send it as a new one.",
  },

  // My Deliveries
  listTitle: 'My Deliveries',
  listHint: "Drafts, and what you've sent",
  status: { failed: 'Not sent', queued: 'Waiting', editing: 'Draft' },
  groups: {
    failed: "Couldn't send",
    queued: 'Waiting to send',
    editing: 'Unfinished',
    sent: 'Sent',
  },
  counts: {
    failed: { one: '1 not sent', other: '%{count} not sent' },
    queued: { one: '1 waiting to send', other: '%{count} waiting to send' },
    editing: { one: '1 unfinished', other: '%{count} unfinished' },
  },
  emptyTitle: 'No deliveries yet',
  emptyMessage: 'Scan stock in as it arrives, and follow it here until it is verified.',
};
