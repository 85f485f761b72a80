import { StepRow } from "./StepRow";

export function StepList({ steps }: { steps: readonly string[] }) {
  return steps.map((step, index) => (
    <StepRow key={index} number={index + 1} text={step} variant="body" />
  ));
}
