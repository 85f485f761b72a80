export { ConsentScreen as default } from "@/components/scan/ConsentScreen";
