export { PantryScreen as default } from "@/components/pantry/PantryScreen";
