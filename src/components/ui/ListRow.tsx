import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponsive } from '../../hooks/useResponsive';
import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'onLongPress'
> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A status or a labeled button. Like `value`, it moves under the title when the text is large. */
  accessory?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not be pressable itself if the row is. */
  trailing?: ReactNode;
  tone?: Tone;
  /** Drops the horizontal padding, for a row outside a card. */
  flush?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  accessory,
  onPress,
  trailing = onPress && <Icon icon={CaretRightIcon} size={16} tone="soft" />,
  tone = 'ink',
  flush = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { hasLargeText } = useResponsive();
  const titleTone = touchableProps.disabled ? 'soft' : tone;
  const style = [styles.row, !flush && styles.padded];
  const details = (
    <>
      {value ? (
        <Text
          variant="label"
          tone="soft"
          className={hasLargeText ? '' : 'max-w-[60%] text-right'}
        >
          {value}
        </Text>
      ) : null}
      {accessory}
    </>
  );
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} size={22} tone={titleTone} />}
      <Box style={styles.text}>
        <Text weight={subtitle ? 'semibold' : 'medium'} tone={titleTone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="soft">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && <View className="items-start">{details}</View>}
      </Box>
      {!hasLargeText && details}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      pressedScale={0.99}
      style={style}
      onPress={() => onPress()}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    <Box style={style}>{content}</Box>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  padded: { paddingHorizontal: 12 },
  text: { flex: 1 },
});
