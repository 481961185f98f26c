import type { SuggestedProject } from '@woolgather/domain/suggestions/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Photo, Tag } from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { t } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';

/** Fills its parent. */
function KnittedFabric({ colors }: { colors: string[] }): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      className="absolute inset-0"
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <YarnSwatch
        color={colors}
        width={size.width}
        height={size.height}
        borderRadius={0}
      />
    </View>
  );
}

interface ProjectPreviewProps {
  project: SuggestedProject;
  /** One for each of the project's yarns. Null where a picked yarn has no color. */
  colors: (string | null)[];
  /** The maker's photo is beside the preview in a `card`, inset in a `hero` and above it in a `tile`. */
  variant: 'card' | 'hero' | 'tile';
}

/** A project in the member's colors, with the maker's photo for comparison. */
export function ProjectPreview({
  project,
  colors,
  variant,
}: ProjectPreviewProps): ReactElement {
  const theme = useTheme();
  const fabric = (
    <KnittedFabric colors={colors.map(color => color ?? theme.colors.edge)} />
  );
  const renderPhoto = (className: string): ReactElement => (
    <Photo
      uri={project.cover.thumbUrl}
      placeholderColor={project.palette[0]}
      className={className}
    />
  );
  const renderLabel = (label: string): ReactElement => (
    <Tag
      variant="overlay"
      label={label}
      className="absolute bottom-2 right-2 max-w-[65%]"
    />
  );

  if (variant === 'tile') {
    return (
      <View className="aspect-square">
        {renderPhoto('flex-1')}
        <View className="h-10">{fabric}</View>
      </View>
    );
  }
  if (variant === 'card') {
    return (
      <View className="aspect-[2/1] flex-row gap-0.5">
        {renderPhoto('flex-1')}
        <View className="flex-1">
          {fabric}
          {renderLabel(t('In your yarn'))}
        </View>
      </View>
    );
  }
  return (
    <View className="aspect-[5/4]">
      {fabric}
      {renderPhoto(
        'absolute bottom-3 left-3 h-20 w-20 rounded-md border-2 border-white',
      )}
      {renderLabel(t('Preview in your yarn'))}
    </View>
  );
}
