import { AppText, type AppTextProps } from "./AppText";

export function Heading(props: AppTextProps) {
  return <AppText role="heading" variant="section" color="heading" {...props} />;
}
