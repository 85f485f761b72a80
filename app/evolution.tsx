export { EvolutionScreen as default } from "@/components/mascot/evolution/EvolutionScreen";
