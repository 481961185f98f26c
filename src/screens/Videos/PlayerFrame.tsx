import { useIsFocused, useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';

const SCRIM_COLORS = ['rgba(0,0,0,0.7)', 'rgba(0,0,0,0)'];
const MAX_TITLE_FONT_SCALE = 1.4;

/** Apart from the frame, so that a change of focus does not render the videos. */
function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

interface PlayerFrameProps {
  /** A tab's title, shown in place of the back button. */
  title?: string;
  actions?: ReactNode;
  children: (isMuted: boolean) => ReactNode;
}

/** A black full-screen frame whose top bar floats over the video. */
export function PlayerFrame({
  title,
  actions,
  children,
}: PlayerFrameProps): ReactElement {
  const { Gradient } = useDevice();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const [isMuted, setIsMuted] = useState(false);

  return (
    <View
      className="flex-1 bg-black"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <LightStatusBar />
      <View className="flex-1">{children(isMuted)}</View>
      <Gradient colors={SCRIM_COLORS} style={styles.scrim} />
      <View
        pointerEvents="box-none"
        className="absolute min-h-14 flex-row items-center gap-2 pl-4 pr-3"
        style={{ top, left, right }}
      >
        {title ? (
          <Text
            role="heading"
            variant="title"
            tone="white"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          <IconButton
            icon={CaretLeftIcon}
            label={t('Back')}
            variant="overlay"
            onPress={navigation.goBack}
          />
        )}
        <IconButton
          icon={isMuted ? SpeakerSlashIcon : SpeakerHighIcon}
          label={isMuted ? t('Turn sound on') : t('Turn sound off')}
          variant="overlay"
          className="ml-auto"
          onPress={() => setIsMuted(!isMuted)}
        />
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 180 },
});
