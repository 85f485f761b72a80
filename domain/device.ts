import type { LocalDate } from "./dates";
import { FREE_SCANS_PER_DAY } from "./limits";
import type { Device, Kitchen, ScanAllowance } from "./model";

/** Returns `kitchen` itself when `changes` alters nothing, which spares the store a write. */
export function patchDevice(kitchen: Kitchen, changes: Partial<Device>): Kitchen {
  const fields = Object.keys(changes) as (keyof Device)[];
  if (fields.every((field) => changes[field] === kitchen.device[field])) return kitchen;
  return { ...kitchen, device: { ...kitchen.device, ...changes } };
}

/** Consent applies to one provider, so a change of `providerName` requires a new answer. */
export function hasAiConsent(device: Device, providerName: string): boolean {
  return device.photoConsent && device.consentProvider === providerName;
}

export function recordConsent(kitchen: Kitchen, isGranted: boolean, providerName: string): Kitchen {
  return patchDevice(kitchen, { photoConsent: isGranted, consentProvider: providerName });
}

/** The last known `isPro` holds until `proExpiresAt`. */
export function isProActive(device: Device, now: Date): boolean {
  return device.isPro && (device.proExpiresAt === null || now < new Date(device.proExpiresAt));
}

/** An allowance dated after `today` still applies: travelling west grants no new scan. */
export function getScansLeft(allowance: ScanAllowance | null, today: LocalDate): number {
  return allowance && allowance.date >= today ? allowance.scansLeft : FREE_SCANS_PER_DAY;
}
