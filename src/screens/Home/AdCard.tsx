import type { Ad } from '@woolgather/domain/ads/records';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { memo, type ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { COVER_STYLE } from '../../components/projects/ProjectCard';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import {
  Card,
  IconButton,
  IconTile,
  Photo,
  showErrorToast,
  Tag,
  Text,
  Touchable,
  useActionMenu,
} from '../../components/ui';
import { PremiumFabric } from '../../components/premium/PremiumFabric';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { t } from '../../i18n';

function AdPicture({ imageUrl }: Pick<Ad, 'imageUrl'>): ReactElement {
  return imageUrl ? (
    <Photo uri={imageUrl} style={COVER_STYLE} />
  ) : (
    <View className="items-center justify-center" style={COVER_STYLE}>
      <PremiumFabric columnCount={16} rowCount={22} />
      <IconTile icon={CrownSimpleIcon} size={56} />
    </View>
  );
}

/** Takes one cell like a project, so the grid has no hole whatever its number of columns. */
export const AdCard = memo(function AdCardContent({
  ad,
}: {
  ad: Ad;
}): ReactElement {
  const runPremium = usePremiumAction();
  const showMenu = useActionMenu();
  const { openReport } = useSafetyActions();
  const { id, sponsor, title, linkUrl, imageUrl } = ad;

  function openPremium(): void {
    runPremium({ benefit: 'ads' });
  }

  function openMenu(): void {
    showMenu({
      title: t('Ad from {{sponsor}}', { sponsor }),
      actions: [
        {
          label: t('Remove ads with Premium'),
          icon: EyeSlashIcon,
          onPress: openPremium,
        },
        {
          label: t('Report ad'),
          icon: FlagIcon,
          onPress: () => openReport({ type: 'ad', id }),
        },
      ],
    });
  }

  return (
    <Card className="grow">
      <Touchable
        role="link"
        aria-label={t('Ad from {{sponsor}}: {{title}}', { sponsor, title })}
        pressedScale={1}
        className="grow"
        onPress={
          linkUrl
            ? () => Linking.openURL(linkUrl).catch(showErrorToast)
            : openPremium
        }
      >
        <AdPicture imageUrl={imageUrl} />
        <Tag
          variant="overlay"
          label={t('Ad')}
          className="absolute left-2 top-2"
        />
        <View className="grow justify-between gap-1.5 p-2.5">
          <Text variant="label" weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          <Text
            variant="caption"
            tone="soft"
            numberOfLines={1}
            className="pr-8"
          >
            {sponsor}
          </Text>
        </View>
      </Touchable>
      <View className="absolute -bottom-[3px] right-0">
        <IconButton
          icon={DotsThreeIcon}
          label={t('Ad options')}
          tone="soft"
          weight="bold"
          size={20}
          onPress={openMenu}
        />
      </View>
    </Card>
  );
});
