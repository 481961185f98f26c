import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useResponsive } from '../../hooks/useResponsive';
import { Icon, Text, Touchable } from '../ui';
import { StashSwatch } from './StashSwatch';
import {
  getProductName,
  getYarnFacts,
  getYarnTitle,
  type YarnDescription,
} from './stashText';

interface YarnRowProps {
  yarn: YarnDescription;
  /** Shown under the length. */
  status?: ReactNode;
  /** Shown under the weight and skeins. */
  note?: ReactNode;
  /** When given, the row has `selectionRole`. */
  selected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  onPress?: () => void;
  onLongPress?: () => void;
}

const ROW_CLASS = 'flex-row items-center gap-3 px-3 py-2.5';

export function YarnRow({
  yarn,
  status,
  note,
  selected,
  selectionRole = 'radio',
  onPress,
  onLongPress,
}: YarnRowProps): ReactElement {
  const formatLength = useFormatLength();
  const { hasLargeText } = useResponsive();
  const productName = getProductName(yarn);
  const facts = getYarnFacts(yarn);
  const maxLineCount = hasLargeText ? 3 : 1;
  const yards = (yarn.yardsPerSkein ?? 0) * (yarn.skeins ?? 0);

  const content = (
    <>
      <StashSwatch yarn={yarn} size={44} />
      <View className="flex-1">
        <View
          className={
            hasLargeText
              ? ''
              : `flex-row gap-3 ${productName ? 'items-start' : 'items-center'}`
          }
        >
          <View className="shrink grow">
            <Text weight="semibold" numberOfLines={maxLineCount}>
              {getYarnTitle(yarn)}
            </Text>
            <Text
              variant="caption"
              tone="soft"
              numberOfLines={productName ? maxLineCount : undefined}
            >
              {productName || facts}
            </Text>
          </View>
          <View className={hasLargeText ? 'items-start' : 'items-end'}>
            {yards > 0 && (
              <Text variant="label" weight="semibold">
                {formatLength(yards)}
              </Text>
            )}
            {status}
          </View>
        </View>
        {productName ? (
          <Text variant="caption" tone="soft">
            {facts}
          </Text>
        ) : null}
        {note}
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      role={selected === undefined ? 'button' : selectionRole}
      aria-checked={selected}
      pressedScale={0.99}
      className={`${ROW_CLASS} ${selected ? 'bg-well' : 'bg-card'}`}
      onPress={() => onPress()}
      onLongPress={onLongPress}
    >
      {content}
      {selected && <Icon icon={CheckCircleIcon} weight="fill" />}
      {selected === false && selectionRole === 'checkbox' && (
        <Icon icon={CircleIcon} tone="soft" />
      )}
    </Touchable>
  ) : (
    <View className={ROW_CLASS}>{content}</View>
  );
}
