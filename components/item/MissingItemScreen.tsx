import { MissingContentScreen } from "@/components/shell/MissingContentScreen";

export function MissingItemScreen() {
  return (
    <MissingContentScreen
      headerTitle="Item"
      title="This item has left your pantry"
      message="It has been rescued, eaten, thrown out or deleted."
    />
  );
}
