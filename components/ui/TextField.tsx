import type { ReactNode, Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import { createStylesHook, useColors } from "@/context/ColorsContext";
import { radii, sizes, spacing } from "@/styles/metrics";
import { textVariants } from "@/styles/typography";

import { AppText } from "./AppText";
import { Row } from "./Row";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Uses `label` as the placeholder and accessible name only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
  /** Controls shown beside the input. */
  children?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  style,
  children,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionBold" color="textSecondary">
          {label}
        </AppText>
      )}
      <Row isWrapping>
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.placeholder}
          style={[styles.input, error !== undefined && styles.invalid]}
          {...props}
        />
        {children}
      </Row>
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    // No lineHeight: iOS misaligns the text of a single-line input that has one.
    input: {
      flex: 1,
      minWidth: sizes.minInputWidth,
      fontFamily: textVariants.body.fontFamily,
      fontSize: textVariants.body.fontSize,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      color: colors.text,
    },
    invalid: { borderColor: colors.danger },
  }),
);
