import type { Messages } from '../en';

export const station: Messages['station'] = {
  showCode: 'Mostrar el código',
  open: 'Abrir la Estación',
  instruction: 'Escanea con Awning para marcar',
  codeLabel: 'Código para marcar',
  countdown: { one: 'Nuevo código en 1 s', other: 'Nuevo código en %{count} s' },
  countdownHint: 'Las fotos del código no sirven',
  pausedTitle: 'Sin conexión: códigos en pausa',
  pausedMessage: 'Los códigos volverán en cuanto este dispositivo se reconecte.',
  refusedTitle: 'Códigos detenidos',
  refusedMessage: 'Ya no tienes acceso a esta tienda.',
  clockMeIn: 'Marcar mi entrada',
  clockMeOut: 'Marcar mi salida',
  lastScan: { clock_in: 'Entrada: %{time}', clock_out: 'Salida: %{time}' },
  readyTitle: 'Ya puedes escanear',
  readyMessage: 'Tu nombre aparecerá aquí',
};
