export { CelebrationScreen as default } from "@/components/mascot/celebration/CelebrationScreen";
