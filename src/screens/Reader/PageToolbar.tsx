import { ArrowsInLineVerticalIcon } from 'phosphor-react-native/src/icons/ArrowsInLineVertical';
import { ArrowsOutLineVerticalIcon } from 'phosphor-react-native/src/icons/ArrowsOutLineVertical';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { HighlighterIcon } from 'phosphor-react-native/src/icons/Highlighter';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { RowsIcon } from 'phosphor-react-native/src/icons/Rows';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Icon,
  IconButton,
  Text,
  Touchable,
  type IconComponent,
} from '../../components/ui';
import { t } from '../../i18n';
import type { PageTools, Tool } from './page/usePageTools';
import { TextSizeButtons } from './text/TextSizeButtons';

const HEIGHT_STEP_RATIO = 1.06;
/** Four labels share a narrow row. */
const MAX_LABEL_FONT_SCALE = 1.1;

function getHint(tool: Exclude<Tool, 'bar'>): string {
  return {
    highlight: t(
      'Tap a number of your size, or drag to highlight. Tap again to clear.',
    ),
    note: t('Tap where the note goes.'),
    pin: t('Drag around the part to keep in view.'),
    fit: t('Drag from the chart’s top edge to its bottom edge.'),
  }[tool];
}

interface ToolButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function ToolButton({ icon, label, onPress }: ToolButtonProps): ReactElement {
  return (
    <Touchable
      className="min-h-touch max-w-20 flex-1 items-center justify-center"
      onPress={onPress}
    >
      <Icon icon={icon} size={20} />
      <Text
        variant="micro"
        tone="soft"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function BarControls({ tools }: { tools: PageTools }): ReactElement {
  return (
    <View className="-ml-2.5 flex-1 flex-row flex-wrap items-center">
      <IconButton
        icon={ArrowsInLineVerticalIcon}
        size={20}
        label={t('Thinner bar')}
        onPress={() => tools.scaleBar(1 / HEIGHT_STEP_RATIO)}
      />
      <IconButton
        icon={ArrowsOutLineVerticalIcon}
        size={20}
        label={t('Taller bar')}
        onPress={() => tools.scaleBar(HEIGHT_STEP_RATIO)}
      />
      <Button
        label={tools.bar?.counterId ? t('Bar settings') : t('Link a counter')}
        variant="secondary"
        size="small"
        className="ml-1"
        onPress={() => tools.setIsEditingBar(true)}
      />
    </View>
  );
}

interface PageToolbarProps {
  pageNumber: number;
  pageCount: number;
  isTextShown: boolean;
  tools: PageTools;
  /** The height on the page of the middle of the view, where a new bar starts. */
  centerY: number;
  onOpenPage: (pageNumber: number) => void;
}

export function PageToolbar({
  pageNumber,
  pageCount,
  isTextShown,
  tools,
  centerY,
  onOpenPage,
}: PageToolbarProps): ReactElement {
  const { tool, selectTool } = tools;
  if (tool && !isTextShown) {
    return (
      <View className="min-h-[52px] flex-row items-center pl-4 pr-1">
        {tool === 'bar' ? (
          <BarControls tools={tools} />
        ) : (
          <Text variant="caption" aria-live="polite" className="flex-1">
            {getHint(tool)}
          </Text>
        )}
        <Button
          label={t('Done')}
          variant="link"
          size="small"
          onPress={() => selectTool(undefined)}
        />
      </View>
    );
  }
  return (
    <View className="min-h-[52px] flex-row items-center px-1.5">
      <IconButton
        icon={CaretLeftIcon}
        size={20}
        label={t('Previous page')}
        disabled={pageNumber === 1}
        onPress={() => onOpenPage(pageNumber - 1)}
      />
      <View className="flex-1 flex-row justify-center">
        {isTextShown && <TextSizeButtons />}
        {!isTextShown && tools.isAvailable && (
          <>
            <ToolButton
              icon={RowsIcon}
              label={t('Row bar')}
              onPress={() => tools.showBar(centerY)}
            />
            <ToolButton
              icon={HighlighterIcon}
              label={t('Highlight')}
              onPress={() => selectTool('highlight')}
            />
            <ToolButton
              icon={NotePencilIcon}
              label={t('Note')}
              onPress={() => selectTool('note')}
            />
            <ToolButton
              icon={PushPinIcon}
              label={t('Pin')}
              onPress={() => selectTool('pin')}
            />
          </>
        )}
      </View>
      <IconButton
        icon={CaretRightIcon}
        size={20}
        label={t('Next page')}
        disabled={pageNumber === pageCount}
        onPress={() => onOpenPage(pageNumber + 1)}
      />
    </View>
  );
}
