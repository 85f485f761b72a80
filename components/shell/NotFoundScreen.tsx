import { MissingContentScreen } from "./MissingContentScreen";

export function NotFoundScreen() {
  return (
    <MissingContentScreen
      headerTitle="Crispling"
      title="Nothing on this shelf"
      message="That link doesn't lead anywhere in Crispling."
    />
  );
}
