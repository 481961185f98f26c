import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from './Text';

export function SectionLabel({
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="micro"
      weight="semibold"
      tone="soft"
      className={`uppercase tracking-[0.3px] ${className}`}
      {...props}
    />
  );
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
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <SectionLabel className="shrink">{title}</SectionLabel>
        {trailing}
      </View>
      {children}
    </View>
  );
}
