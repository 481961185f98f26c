import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './Box';
import { Text, type TextProps } from './Text';

export function SectionLabel({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="micro"
      weight="semibold"
      tone="soft"
      style={[styles.label, style]}
      {...props}
    />
  );
}

/** A label, and what stands at the end of its line. */
export function LabelRow({ children }: { children: ReactNode }): ReactElement {
  return <Box style={styles.labelRow}>{children}</Box>;
}

interface SectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  trailing,
  children,
}: SectionProps): ReactElement {
  return (
    <Box style={styles.section}>
      <LabelRow>
        <SectionLabel style={styles.title}>{title}</SectionLabel>
        {trailing}
      </LabelRow>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.3 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  section: { gap: 8 },
  title: { flexShrink: 1 },
});
