import { convertHexToLab } from '@woolgather/domain/color/distance';
import { convertLabToHex } from '@woolgather/domain/color/lab';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { IconButton, Photo, Tag, Touchable } from '../ui';
import { YarnSwatch } from '../yarn/YarnSwatch';
import { PreviewStrip, RecoloredPhoto } from './RecoloredPhoto';

const UNKNOWN_COLOR = '#B4B4B4';

interface PreviewProps {
  project: ProjectSummary;
  /** One for each of the project's yarns. Null where a picked yarn has no color. */
  colors: (string | null)[];
}

function fillUnknownColors(colors: PreviewProps['colors']): string[] {
  return colors.map(color => color ?? UNKNOWN_COLOR);
}

function convertToGray(hex: string): string {
  return convertLabToHex({ ...convertHexToLab(hex), a: 0, b: 0 });
}

function KnittedFabric({ colors }: { colors: string[] }): ReactElement {
  const [size, setSize] = useState<LayoutRectangle>();
  return (
    <View
      className="absolute inset-0"
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size && (
        <YarnSwatch
          color={colors}
          width={size.width}
          height={size.height}
          borderRadius={0}
        />
      )}
    </View>
  );
}

function Cover({
  project,
  size = 'thumbUrl',
}: {
  project: ProjectSummary;
  size?: 'url' | 'thumbUrl';
}): ReactElement {
  return (
    <Photo
      uri={project.cover[size]}
      placeholderColor={project.palette[0]}
      className="flex-1"
    />
  );
}

function Caption({ label }: { label: string }): ReactElement {
  return (
    <Tag
      variant="overlay"
      label={label}
      className="absolute bottom-2 right-2 max-w-[90%]"
    />
  );
}

/** A square preview, or else the cover above a strip of fabric. */
export function PreviewTile({ project, ...props }: PreviewProps): ReactElement {
  const colors = fillUnknownColors(props.colors);
  const fallback = (
    <>
      <Cover project={project} />
      <View className="h-1/3">
        <KnittedFabric colors={colors} />
      </View>
    </>
  );
  return (
    <View className="aspect-square">
      <RecoloredPhoto project={project} colors={colors} fallback={fallback}>
        <PreviewStrip />
      </RecoloredPhoto>
    </View>
  );
}

/** The cover beside its preview. */
export function PreviewPair({
  project,
  label,
  ...props
}: PreviewProps & { label: string }): ReactElement {
  const colors = fillUnknownColors(props.colors);
  const { hasLargeText } = useResponsive();
  return (
    <View className="aspect-[2/1] flex-row gap-0.5">
      <Cover project={project} />
      <View className="flex-1">
        <RecoloredPhoto
          project={project}
          colors={colors}
          fallback={<KnittedFabric colors={colors} />}
        />
        <Caption label={hasLargeText ? t('Preview') : label} />
      </View>
    </View>
  );
}

/** A large preview with a grayscale switch. The inset cover trades places with it. */
export function PreviewHero({
  project,
  label,
  ...props
}: PreviewProps & { label: string }): ReactElement {
  const [isGrayscale, setIsGrayscale] = useState(false);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const colors = fillUnknownColors(props.colors);
  const preview = (
    <RecoloredPhoto
      project={project}
      colors={colors}
      size="full"
      grayscale={isGrayscale}
      fallback={
        <KnittedFabric
          colors={isGrayscale ? colors.map(convertToGray) : colors}
        />
      }
    />
  );
  const isWide = project.cover.width > project.cover.height;

  return (
    <View
      className={
        project.recolorable && !isWide ? 'aspect-[8/7]' : 'aspect-[5/4]'
      }
    >
      {showsOriginal ? <Cover project={project} size="url" /> : preview}
      <View className="absolute bottom-0 left-24 right-0">
        <Caption label={showsOriginal ? t('The maker’s photo') : label} />
      </View>
      <Touchable
        aria-label={
          showsOriginal ? t('Show the preview') : t('Show the maker’s photo')
        }
        className="absolute bottom-3 left-3 h-20 w-20 overflow-hidden rounded-md border-2 border-white"
        onPress={() => setShowsOriginal(!showsOriginal)}
      >
        {showsOriginal ? preview : <Cover project={project} />}
      </Touchable>
      {!showsOriginal && (
        <IconButton
          icon={CircleHalfIcon}
          weight="fill"
          label={
            isGrayscale ? t('Show in color') : t('Check contrast in grayscale')
          }
          variant={isGrayscale ? 'filled' : 'floating'}
          className="absolute right-3 top-3"
          onPress={() => setIsGrayscale(!isGrayscale)}
        />
      )}
    </View>
  );
}
