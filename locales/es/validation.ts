import type { Messages } from '../en';

export const validation: Messages['validation'] = {
  checkFields: 'Revisa los datos de arriba.',
  emailRequired: 'Escribe un correo.',
  emailInvalid: 'Escribe un correo como nombre@example.com.',
  passwordRequired: 'Escribe tu contraseña.',
  passwordTooShort: 'Usa al menos 8 caracteres.',
  passwordTooLong: 'Usa 128 caracteres como máximo.',
  nameTooLong: 'Usa 200 caracteres como máximo.',
  noteTooLong: 'Usa 1000 caracteres como máximo.',
  numberInvalid: 'Escribe un número con dígitos.',
  numberNegative: 'No puede ser negativo.',
  numberAmbiguous:
    'Se puede leer de dos formas. Quita los separadores de miles y los ceros sobrantes.',
  maxDecimalPlaces0: 'Escribe un número entero.',
  maxDecimalPlaces2: 'Usa 2 decimales como máximo.',
  maxDecimalPlaces3: 'Usa 3 decimales como máximo.',
  rangeReversed: 'El último día no puede ser anterior al primero.',
  rangeTooLong: 'Elige un periodo de hasta 3 años.',
};
