export { MascotScreen as default } from "@/components/mascot/screen/MascotScreen";
