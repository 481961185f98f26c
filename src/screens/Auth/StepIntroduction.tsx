import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Text, type IconComponent } from '../../components/ui';

interface StepIntroductionProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function StepIntroduction({
  icon,
  title,
  message,
}: StepIntroductionProps): ReactElement {
  return (
    <View className="gap-4 pt-2">
      <IconTile icon={icon} size={56} />
      <View className="gap-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="soft">{message}</Text>
      </View>
    </View>
  );
}
