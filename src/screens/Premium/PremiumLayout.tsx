import { useNavigation } from '@react-navigation/native';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PremiumFabric } from '../../components/premium/PremiumFabric';
import { Column, IconButton, ScrollScreen, Text } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';

const HERO_HEIGHT = 136;
const TOP_BAR_HEIGHT = 60;
const FADE_LOCATIONS = [0.6, 1];
const SCRIM_HEIGHT_RATIO = 1.4;

interface PremiumLayoutProps {
  subtitle: string;
  /** Shown over the fabric, beside the close button. */
  picture?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function PremiumLayout({
  subtitle,
  picture,
  footer,
  children,
}: PremiumLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { top, left } = useSafeAreaInsets();
  const { Gradient } = useDevice();
  const { colors } = useTheme();
  const { isWide } = useResponsive();
  const [isPastHero, setIsPastHero] = useState(false);
  const transparentPage = `${colors.page}00`;

  const hero = (
    <View style={{ height: top + HERO_HEIGHT }}>
      <PremiumFabric columnCount={isWide ? 61 : 31} rowCount={18} />
      <Gradient
        colors={[transparentPage, colors.page]}
        locations={FADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <Column className="absolute bottom-3 pl-[68px] pr-4">{picture}</Column>
    </View>
  );

  return (
    <View className="flex-1">
      <ScrollScreen
        hero={hero}
        footer={footer}
        onScroll={event =>
          setIsPastHero(
            event.nativeEvent.contentOffset.y > HERO_HEIGHT - TOP_BAR_HEIGHT,
          )
        }
      >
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
      <View
        className={`absolute inset-x-0 top-0 justify-center border-b ${isPastHero ? 'border-line bg-page' : 'border-line/0 bg-page/0'}`}
        style={{
          height: top + TOP_BAR_HEIGHT,
          paddingTop: top,
          paddingLeft: left,
        }}
      >
        <IconButton
          icon={XIcon}
          label={t('Close')}
          variant={isPastHero ? 'plain' : 'floating'}
          className="ml-3"
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
});
