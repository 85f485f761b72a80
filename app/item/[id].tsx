export { ItemDetail as default } from "@/components/item/ItemDetail";
