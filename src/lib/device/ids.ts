import { randomUUID } from 'expo-crypto';

/** Hermes has no global `crypto`. */
export function generateId(): string {
  return randomUUID();
}
