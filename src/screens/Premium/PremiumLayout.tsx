import { useNavigation } from '@react-navigation/native';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PremiumFabric } from '../../components/premium/PremiumFabric';
import { IconButton, ScrollScreen, Text } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';

const HERO_HEIGHT = 136;
const FADE_LOCATIONS = [0.6, 1];
const SCRIM_HEIGHT_RATIO = 1.4;

interface PremiumLayoutProps {
  subtitle: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function PremiumLayout({
  subtitle,
  footer,
  children,
}: PremiumLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { top, left } = useSafeAreaInsets();
  const { Gradient } = useDevice();
  const { colors } = useTheme();
  const transparentPage = `${colors.page}00`;

  const hero = (
    <View style={{ height: top + HERO_HEIGHT }}>
      <PremiumFabric columnCount={31} rowCount={18} />
      <Gradient
        colors={[transparentPage, colors.page]}
        locations={FADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );

  return (
    <View className="flex-1">
      <ScrollScreen hero={hero} footer={footer}>
        <View className="gap-0.5">
          <Text role="heading" variant="title">
            {t('Woolgather Premium')}
          </Text>
          <Text tone="soft">{subtitle}</Text>
        </View>
        {children}
      </ScrollScreen>
      {/* Keeps the status bar legible over the fabric and over scrolled text. */}
      <Gradient
        colors={[colors.page, transparentPage]}
        style={[styles.statusBarScrim, { height: top * SCRIM_HEIGHT_RATIO }]}
      />
      <View className="absolute p-3" style={{ top, left }}>
        <IconButton
          icon={XIcon}
          label={t('Close')}
          variant="floating"
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
});
