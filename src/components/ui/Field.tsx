import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { Box } from './Box';
import { useErrorRef } from './errorReveal';
import { LabelRow, SectionLabel } from './Section';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Replaces `hint` while present. */
  error?: string;
  hint?: string;
  optional?: boolean;
  /** For a control whose row already names it. */
  hideLabel?: boolean;
  className?: string;
}

export function ErrorText({
  message,
}: {
  message?: string;
}): ReactElement | null {
  const ref = useErrorRef();
  useAnnouncement(message);
  return message ? (
    <View ref={ref}>
      <Text role="alert" aria-live="polite" variant="caption" tone="danger">
        {message}
      </Text>
    </View>
  ) : null;
}

/** The label above a form control and the hint or error below it. */
export function Field({
  label,
  error,
  hint,
  optional = false,
  hideLabel = false,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Box className={className} style={styles.field}>
      {!hideLabel && (
        <LabelRow>
          <SectionLabel role="none">{label}</SectionLabel>
          {optional && (
            <Text variant="micro" tone="soft">
              {t('Optional')}
            </Text>
          )}
        </LabelRow>
      )}
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="soft">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

/** Fields of equal width side by side. They stack when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { hasLargeText } = useResponsive();
  return (
    <View className={hasLargeText ? 'gap-5' : 'flex-row gap-3'}>
      {Children.map(children, field => (
        <View className={hasLargeText ? '' : 'flex-1'}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
