import type { Messages } from '../en';

export const errors: Messages['errors'] = {
  VALIDATION_FAILED: 'Algo no está bien. Revísalo e inténtalo de nuevo.',
  FORBIDDEN: 'No tienes acceso a esto.',
  NOT_FOUND: 'No lo encontramos. Puede que se haya eliminado.',
  REQUEST_TOO_LARGE: 'Es demasiado para un solo envío. El límite es 1 MB.',
  INTERNAL_ERROR: 'Algo falló de nuestro lado. Inténtalo de nuevo en un momento.',
  SERVICE_UNAVAILABLE: 'Awning no está disponible ahora. Inténtalo de nuevo en un momento.',

  // Accounts
  INVALID_CREDENTIALS: 'El correo y la contraseña no coinciden.',
  INVALID_TOKEN: 'Tu sesión se cerró. Inicia sesión de nuevo.',
  INVALID_LINK: 'Caducó, ya se usó o se reemplazó por uno más reciente.',
  NO_BUSINESS_ACCOUNT:
    'No tienes cuenta de negocio. Pide a tu empleador que te invite o te reactive.',
  TOO_MANY_ATTEMPTS: 'Demasiados intentos. Espera 15 minutos e inténtalo de nuevo.',
  WRONG_PASSWORD: 'Esa no es tu contraseña actual.',
  SIGN_IN_REQUIRED: 'Ese negocio cerró tu sesión. Cierra sesión y vuelve a iniciarla para abrirlo.',

  // Stores and members
  UNKNOWN_TIMEZONE: 'Elige una zona horaria de la lista.',
  DUPLICATE_MEMBER: '%{memberName} ya está en el equipo con este correo.',
  DUPLICATE_DEACTIVATED_MEMBER:
    'Este correo es de %{memberName}, que tiene el acceso desactivado. Puedes reactivarlo.',
  INVITATION_ALREADY_ACCEPTED: 'Ya aceptó la invitación.',
  MEMBER_DEACTIVATED: 'Esta persona está desactivada. Reactívala primero.',
  LAST_OWNER: 'Un negocio necesita un propietario. Primero asigna ese rol a otra persona.',

  // Shifts
  LOCAL_TIME_SKIPPED: 'Esa noche se adelantó el reloj, así que esta hora no existió.',
  TIME_IN_FUTURE: 'Esta hora aún no ha llegado.',
  CLOCK_OUT_NOT_AFTER_CLOCK_IN: 'La salida debe ser posterior a la entrada.',
  SHIFT_TOO_LONG: 'Un turno puede durar 24 horas como máximo.',
  SHIFT_OVERLAP: 'Coincide con otro turno en %{storeName}.',
  SHIFT_NOT_OPEN: 'Este turno ya terminó.',
  SHIFT_NOT_CLOSED: 'Solo se puede confirmar un turno terminado.',
  SHIFT_VOID: 'Este turno está anulado y no se puede cambiar.',
  OWN_SHIFT: 'Tus turnos los confirma otro gerente o el propietario.',
  SHIFT_NEEDS_ATTENTION: 'El propietario debe revisar este turno primero.',

  // Correction requests
  CORRECTION_UNCHANGED: 'El turno ya tiene estas horas.',
  CORRECTION_ALREADY_PENDING:
    'Ya enviaste una solicitud para este turno. Espera la respuesta del propietario.',
  CORRECTION_ALREADY_REVIEWED: 'Esta solicitud ya tiene respuesta.',

  // Pay periods
  PAY_PERIOD_CLOSED:
    'Esto cambiaría los salarios de un periodo de pago cerrado. El propietario puede reabrirlo.',
  PAY_PERIOD_NOT_CLOSED: 'Este periodo de pago ya se reabrió.',
  PAY_PERIOD_NOT_ENDED: 'Un periodo de pago solo se puede cerrar después de su último día.',
  PAY_PERIOD_OVERLAP: 'Algunos de estos días ya están en un periodo de pago cerrado.',
  PAY_PERIOD_UNRESOLVED:
    'Primero resuelve los turnos abiertos, los turnos largos y las solicitudes de estas fechas.',

  // Deliveries
  DELIVERY_CONFLICT: 'Ya se envió una versión distinta de esta entrega.',
  CORRECTED_DELIVERY_NOT_FOUND: 'No encontramos la entrega que esta corrige.',
  OWN_DELIVERY: 'Esperando a otro gerente o al propietario',
  ALREADY_VERIFIED: '%{verifiedByName} ya verificó esta entrega.',
  LINE_NOT_COUNTED: 'Indica lo que llegó en cada línea.',
  UNKNOWN_LINE: 'Una de estas líneas no es de esta entrega.',
  DUPLICATE_LINE: 'El mismo artículo aparece dos veces.',
  PRODUCT_ALREADY_LISTED: 'Ese artículo ya está en esta entrega.',
  TOO_MANY_LINES: 'Una entrega admite 1000 líneas como máximo.',

  // Finance
  FINANCE_ENTRY_CONFLICT: 'Este movimiento ya se guardó con otros datos. Edítalo desde la lista.',

  // Kiosks
  INVALID_KIOSK_CREDENTIAL: 'Este quiosco se revocó.',

  // Clock
  INVALID_CODE: 'Ese código no sirve para marcar',
  WRONG_ORG: 'No es tu negocio',
  CODE_EXPIRED: 'Código caducado, escanea de nuevo',
  DOUBLE_SCAN: 'Espera un minuto antes de volver a escanear.',
  STORE_ARCHIVED: 'Esta tienda está archivada',

  // Failures without a server reply
  NETWORK_ERROR: 'No hay conexión con Awning. Revisa tu conexión e inténtalo de nuevo.',
  TIMEOUT: 'Awning tardó demasiado en responder. Revisa tu conexión e inténtalo de nuevo.',
  UNEXPECTED_ERROR: 'Algo salió mal. Inténtalo de nuevo.',
};
