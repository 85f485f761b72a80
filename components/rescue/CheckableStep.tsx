import { useState } from "react";

import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";

import { StepRow } from "./StepRow";

export function CheckableStep({ number, text }: { number: number; text: string }) {
  const [isDone, setIsDone] = useState(false);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={`Step ${number}: ${text}`}
      onPress={() => setIsDone(!isDone)}
    >
      <Card>
        <StepRow number={number} text={text} variant="bodyLarge" isDone={isDone} />
      </Card>
    </Touchable>
  );
}
