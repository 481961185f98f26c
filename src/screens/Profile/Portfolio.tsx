import type { ReactElement } from 'react';
import { View } from 'react-native';

interface PortfolioProps {
  ownerId: string;
  header: ReactElement;
  empty: ReactElement;
}

export function Portfolio({ header }: PortfolioProps): ReactElement {
  return <View className="px-4">{header}</View>;
}
