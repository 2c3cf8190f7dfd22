import type { Tone } from '@/constants/colors';

const NAME_TONES = ['primary', 'info', 'success', 'warning', 'danger'] as const;

/** Replaces a figure that does not exist or has not loaded. */
export const NO_VALUE = '–';

/** Joins the parts of a subtitle, and skips the absent ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/)[0] ?? displayName;
}

/** Returns the first letters of the first and last words. */
export function getInitials(displayName: string): string {
  const [firstLetter = '', ...otherLetters] = displayName.split(/\s+/).map(([letter]) => letter);
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}

/** Gives a person or store the same colour on every screen. */
export function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[checksum % NAME_TONES.length] ?? 'primary';
}
