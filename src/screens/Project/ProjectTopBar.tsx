import { useNavigation } from '@react-navigation/native';
import type {
  Project,
  ProjectSummary,
} from '@woolgather/domain/projects/records';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, IconButton, Text } from '../../components/ui';
import { t } from '../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { ShareProjectSheet } from './ShareProjectSheet';
import { useProjectMenu } from './useProjectMenu';

export const TOP_BAR_HEIGHT = 60;

interface ProjectTopBarProps {
  summary: ProjectSummary;
  project: Project | undefined;
  /** False while the bar floats over the photos. */
  isSolid: boolean;
}

export function ProjectTopBar({
  summary,
  project,
  isSolid,
}: ProjectTopBarProps): ReactElement {
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const openMenu = useProjectMenu(summary, project);
  const buttonProps = {
    variant: isSolid ? 'plain' : 'floating',
    size: 22,
  } as const;

  return (
    <Column
      className={`flex-row items-center gap-2 border-b px-3 ${isSolid ? 'border-line bg-page' : 'border-line/0 bg-page/0'}`}
      style={{ height: TOP_BAR_HEIGHT }}
    >
      <IconButton
        icon={CaretLeftIcon}
        label={t('Back')}
        onPress={navigation.goBack}
        {...buttonProps}
      />
      <View className="flex-1">
        {isSolid && (
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {summary.title}
          </Text>
        )}
      </View>
      <IconButton
        icon={ShareNetworkIcon}
        label={t('Share')}
        onPress={() => setIsSharing(true)}
        {...buttonProps}
      />
      <IconButton
        icon={DotsThreeIcon}
        label={t('More options')}
        weight="bold"
        onPress={openMenu}
        {...buttonProps}
      />
      {isSharing && (
        <ShareProjectSheet
          project={summary}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Column>
  );
}
