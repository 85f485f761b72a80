export { FreezerScreen as default } from "@/components/freezer/FreezerScreen";
