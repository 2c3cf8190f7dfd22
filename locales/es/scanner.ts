import type { Messages } from '../en';

export const scanner: Messages['scanner'] = {
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  undetermined: {
    title: 'Escanea con tu cámara',
    message: 'Awning usa la cámara solo para leer códigos. No toma fotos.',
    action: 'Continuar',
  },
  denied: {
    title: 'Sin permiso de cámara',
    message: 'Awning usa la cámara solo para leer códigos. Permítelo en Ajustes para escanear.',
    action: 'Abrir ajustes',
  },
  failed: {
    title: 'La cámara no se inició',
    message: 'Cierra cualquier otra app que la esté usando y reintenta.',
    action: 'Reintentar',
  },
};
