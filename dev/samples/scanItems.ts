import type { Location } from "@/domain/model";
import type { SeenItem } from "@/domain/wire";

/** What the stand-in AI reports for any picture that is not featureless. */
export const SAMPLE_SCAN_ITEMS: Record<Location, SeenItem[]> = {
  fridge: [
    { name: "Spinach", category: "produce", quantity: "1 bag", daysLeft: 1, estValue: 2.5 },
    { name: "Chicken thighs", category: "meat", quantity: "500 g", daysLeft: 2, estValue: 5.4 },
    { name: "Mushrooms", category: "produce", quantity: "250 g", daysLeft: 2, estValue: 1.9 },
    { name: "Strawberries", category: "produce", quantity: "1 punnet", daysLeft: 3, estValue: 3.2 },
    { name: "Milk", category: "dairy", quantity: "1 litre", daysLeft: 4, estValue: 1.3 },
    { name: "Courgette", category: "produce", quantity: "2", daysLeft: 4, estValue: 1.2 },
    { name: "Broccoli", category: "produce", quantity: "1 head", daysLeft: 5, estValue: 1.6 },
    { name: "Red peppers", category: "produce", quantity: "2", daysLeft: 6, estValue: 1.8 },
    { name: "Bacon", category: "meat", quantity: "1 pack", daysLeft: 6, estValue: 3.5 },
    { name: "Greek yoghurt", category: "dairy", quantity: "500 g", daysLeft: 8, estValue: 2.2 },
    { name: "Eggs", category: "dairy", quantity: "12", daysLeft: 18, estValue: 3.6 },
    { name: "Cheddar", category: "dairy", quantity: "250 g", daysLeft: 21, estValue: 3.4 },
  ],
  pantry: [
    { name: "Tortillas", category: "bakery", quantity: "8", daysLeft: 6, estValue: 1.7 },
    { name: "Potatoes", category: "produce", quantity: "1 kg", daysLeft: 14, estValue: 1.5 },
    { name: "Onions", category: "produce", quantity: "4", daysLeft: 25, estValue: 1.2 },
    { name: "Garlic", category: "produce", quantity: "1 bulb", daysLeft: 30, estValue: 0.5 },
    { name: "Spaghetti", category: "other", quantity: "500 g", daysLeft: 365, estValue: 1.1 },
    { name: "Basmati rice", category: "other", quantity: "1 kg", daysLeft: 365, estValue: 2.6 },
    { name: "Tinned tomatoes", category: "other", quantity: "2 tins", daysLeft: 400, estValue: 2 },
    { name: "Tinned chickpeas", category: "other", quantity: "1 tin", daysLeft: 500, estValue: 1 },
  ],
  counter: [
    { name: "Avocado", category: "produce", quantity: "1", daysLeft: 1, estValue: 1.4 },
    { name: "Bananas", category: "produce", quantity: "4", daysLeft: 2, estValue: 1.1 },
    { name: "Sourdough bread", category: "bakery", quantity: "1 loaf", daysLeft: 3, estValue: 3.8 },
    { name: "Tomatoes", category: "produce", quantity: "5", daysLeft: 4, estValue: 2.1 },
    { name: "Lemons", category: "produce", quantity: "2", daysLeft: 9, estValue: 0.9 },
    { name: "Apples", category: "produce", quantity: "6", daysLeft: 12, estValue: 2.7 },
  ],
};
