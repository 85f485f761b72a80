import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";

import { Button } from "@/components/ui/Button";
import { useServices } from "@/context/ServicesContext";

import { FatalError } from "./FatalError";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();

  useEffect(() => {
    void crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <FatalError title="Something went wrong" message="Everything you saved is still on this phone.">
      <Button label="Try again" onPress={retry} />
    </FatalError>
  );
}
