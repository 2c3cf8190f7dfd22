import type { Messages } from '../en';

export const kiosks: Messages['kiosks'] = {
  title: 'Quioscos',
  emptyTitle: 'Aún no hay quioscos',
  emptyMessage: 'En un teléfono o tableta que te sobre, abre la Estación y elige Modo quiosco.',
  online: 'Conectado',
  offline: 'Sin conexión',
  lastSeen: 'Última conexión: %{time}',
  createdBy: 'Configurado por %{name}',
  revokeLabel: 'Revocar %{name}',
  revokeTitle: '¿Revocar %{name}?',
  revokeMessage:
    'Sus códigos dejan de funcionar al instante. Para volver a usarlo, inicia sesión en él y configúralo.',
  revoke: 'Revocar',
  revoked: 'Se revocó %{name}',
  modeTitle: 'Modo quiosco',
  setupTitle: 'Tu equipo puede marcar aunque no estés',
  features: {
    codes: 'Este dispositivo muestra el código todo el día, incluso tras reiniciarse.',
    privacy: 'Tu sesión se cierra en él, así que nadie puede abrir nada más.',
    revocation: 'Puedes revocarlo desde tu teléfono en cualquier momento.',
  },
  setUp: 'Usar como quiosco',
  nameTitle: 'Ponle nombre al quiosco',
  name: 'Nombre del quiosco',
  namePlaceholder: 'Por ejemplo, Tableta de la caja',
  nameRequired: 'Escribe un nombre para distinguir tus quioscos.',
  signOutWarning:
    'Tu sesión se cerrará en este dispositivo. Solo mostrará el código de %{storeName}.',
  placementHint:
    'Mantén el quiosco enchufado. Para que nadie abra otras apps, activa el Acceso guiado (iPhone, iPad) o fija la app (Android).',
  start: 'Iniciar quiosco',
  exit: 'Salir del modo quiosco',
  exitTitle: '¿Salir del modo quiosco?',
  exitMessage:
    'Nadie podrá marcar en este dispositivo hasta que un gerente inicie sesión y lo configure de nuevo.',
  exitConfirm: 'Salir',
};
