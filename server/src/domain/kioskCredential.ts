import { generateSecretToken } from './secretToken.ts';

const KIOSK_CREDENTIAL_PATTERN = /^kiosk\.([0-9a-f-]{36})\.[\w-]+$/;

/** Returns `kiosk.orgId.secret`. The orgId lets the look-up run inside the row-level policy. */
export function generateKioskCredential(orgId: string): string {
  return `kiosk.${orgId}.${generateSecretToken()}`;
}

/** The result is unverified until a kiosk of that organisation matches the credential's hash. */
export function parseKioskOrgId(credential: string): string | undefined {
  return KIOSK_CREDENTIAL_PATTERN.exec(credential)?.[1];
}
