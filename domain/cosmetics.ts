import type { Kitchen, Mascot } from "./model";

export const COSMETICS = [
  { id: "chef-hat", name: "Chef's hat" },
  { id: "bobble-hat", name: "Bobble hat" },
  { id: "sun-hat", name: "Sun hat" },
  { id: "party-hat", name: "Party hat" },
  { id: "colander", name: "Colander" },
  { id: "earmuffs", name: "Earmuffs" },
  { id: "spectacles", name: "Spectacles" },
  { id: "sunglasses", name: "Sunglasses" },
  { id: "scarf", name: "Scarf" },
  { id: "bow-tie", name: "Bow tie" },
  { id: "bandana", name: "Bandana" },
] as const;

type Cosmetic = (typeof COSMETICS)[number];
export type CosmeticId = Cosmetic["id"];

export function findCosmetic(cosmeticId: string | null): Cosmetic | undefined {
  return COSMETICS.find(({ id }) => id === cosmeticId);
}

/** Returns the cosmetic to draw. A stored choice is kept but not drawn while `isPro` is false. */
export function getWornCosmeticId(mascot: Mascot, isPro: boolean): CosmeticId | null {
  return isPro ? (findCosmetic(mascot.cosmeticId)?.id ?? null) : null;
}

export function wearCosmetic(kitchen: Kitchen, cosmeticId: CosmeticId | null): Kitchen {
  return { ...kitchen, mascot: { ...kitchen.mascot, cosmeticId } };
}
