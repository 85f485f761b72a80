import { useContext, type Context } from "react";

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`Missing provider for context ${name}`);
  return value;
}
