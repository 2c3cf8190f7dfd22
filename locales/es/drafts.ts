import type { Messages } from '../en';

export const drafts: Messages['drafts'] = {
  newTitle: 'Nueva entrega',
  newHint: 'Escanea lo que llega a una tienda',
  correctionTitle: 'Corrección',
  title: 'Entrega',

  // Choosing the store
  storeQuestion: '¿Para qué tienda es?',
  storeLabelHint: 'Apunta a su etiqueta',
  ownStores: 'Tus tiendas',
  otherStores: 'Otras tiendas',
  clockedInHere: 'Estás aquí',
  unfinishedReminder: {
    one: 'Tienes 1 entrega sin terminar.',
    other: 'Tienes %{count} entregas sin terminar.',
  },
  noStoresMessage: 'Una entrega necesita una tienda. Pide al propietario que añada una.',
  notAStoreLabel: 'Esa no es la etiqueta de una tienda. Escanea la impresa o elige de la lista.',
  unknownStoreLabel: 'Esa etiqueta no es de una tienda de tu negocio.',
  archivedStoreLabel: 'La tienda %{storeName} está archivada y no admite entregas.',

  // Barcodes
  barcode: 'Código de barras',
  barcodeHint: 'Apunta al código',
  typeBarcode: 'Escribir un código',
  typeFirstBarcode: 'Escribir el primer código',
  showLetterKeys: 'Escribir letras',
  showDigitKeys: 'Escribir dígitos',
  barcodeRequired: 'Escribe el código impreso bajo las barras.',
  notAProduct: 'Ese código es de una tienda, no de un producto.',
  wrongCheckDigit:
    'Estos dígitos no forman un código de barras válido. Compáralos con la etiqueta.',
  useAnyway: 'Usar de todos modos',
  next: 'Siguiente',

  // Lines
  noLinesTitle: 'Aún no hay líneas',
  noLinesMessage:
    'Escanea cada artículo o escribe su código de barras. Todo se guarda sobre la marcha.',
  newLine: 'Nueva línea',
  addLine: 'Añadir línea',
  editLine: 'Editar línea',
  deleteLine: 'Eliminar línea',
  addOtherUnit: 'Añadir en otra unidad',
  lineDeleted: 'Se eliminó %{product}',
  quantity: 'Cantidad',
  unit: 'Unidad',
  productName: 'Nombre del producto',
  unnamedProduct: 'Artículo sin nombre',
  lineLimitTitle: 'Esta entrega está llena',
  lineLimitMessage: 'Una entrega admite 1000 líneas. Envía esta y empieza otra.',

  // The draft
  savedAtStore: '%{storeName} · guardada',
  correctionOf: 'Corrige la entrega n.º %{number}.',
  options: 'Opciones de la entrega',
  noteHint: 'Proveedor, factura o daños',
  noteTitle: 'Nota de la entrega',
  changeStore: 'Cambiar de tienda',
  discardDraft: 'Descartar borrador',
  discardHint: 'Se quita de este teléfono',
  discardTitle: '¿Descartar este borrador?',
  discardMessage: 'No se ha enviado y no podrás recuperarlo.',
  missingTitle: 'Este borrador ya no está',
  missingMessage: 'Se envió o se descartó.',

  // Submitting
  submitLines: { one: 'Enviar 1 línea', other: 'Enviar %{count} líneas' },
  submit: 'Enviar',
  submitTitle: '¿Enviar esta entrega?',
  submitMessage: {
    one: '1 línea para %{storeName}. Después no podrás cambiarla.',
    other: '%{count} líneas para %{storeName}. Después no podrás cambiarlas.',
  },
  offlineHint: 'Sin conexión. Toca Enviar y la enviaremos cuando te reconectes.',
  syncStates: {
    sending: 'Enviando…',
    offline: 'Guardada en este teléfono. La enviaremos cuando te reconectes.',
    retrying:
      'No hay conexión con Awning. Está guardada en este teléfono y seguiremos intentándolo.',
  },
  unsentWarning: {
    one: 'Hay 1 entrega sin enviar. Se quedará en este dispositivo hasta que vuelvas a abrir aquí este negocio.',
    other:
      'Hay %{count} entregas sin enviar. Se quedarán en este dispositivo hasta que vuelvas a abrir aquí este negocio.',
  },
  retryNow: 'Intentar ahora',
  queued: 'Entrega guardada',
  submitted: 'Entrega n.º %{number} enviada',
  refused: 'No se pudo enviar una entrega',
  open: 'Abrir',
  refusals: {
    STORE_ARCHIVED: 'Esta tienda está archivada. Elige otra.',
    DELIVERY_CONFLICT:
      'Ya se envió una versión distinta. Envíala de nuevo solo si es otra entrega.',
    CORRECTED_DELIVERY_NOT_FOUND:
      'No encontramos la entrega que corrige. Vuelve a enviarla como una entrega nueva.',
  },

  // My Deliveries
  listTitle: 'Mis entregas',
  listHint: 'Borradores y entregas enviadas',
  status: { failed: 'Sin enviar', queued: 'En espera', editing: 'Borrador' },
  groups: {
    failed: 'No se pudieron enviar',
    queued: 'En espera de envío',
    editing: 'Sin terminar',
    sent: 'Enviadas',
  },
  counts: {
    failed: { one: '1 sin enviar', other: '%{count} sin enviar' },
    queued: { one: '1 en espera', other: '%{count} en espera' },
    editing: { one: '1 sin terminar', other: '%{count} sin terminar' },
  },
  emptyTitle: 'Aún no hay entregas',
  emptyMessage: 'Escanea la mercancía cuando llegue y síguela aquí hasta que se verifique.',
};
