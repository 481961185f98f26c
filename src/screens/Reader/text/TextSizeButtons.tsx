import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/ui';
import { t } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  fontSizeChanged,
  selectFontSize,
} from '../../../store/patternReaderSlice';

const MIN_FONT_SIZE = 16;
const MAX_FONT_SIZE = 40;
const FONT_SIZE_STEP = 4;

export function TextSizeButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const fontSize = useAppSelector(selectFontSize);
  return (
    <>
      <IconButton
        icon={MagnifyingGlassMinusIcon}
        label={t('Smaller text')}
        disabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => dispatch(fontSizeChanged(fontSize - FONT_SIZE_STEP))}
      />
      <IconButton
        icon={MagnifyingGlassPlusIcon}
        label={t('Larger text')}
        disabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => dispatch(fontSizeChanged(fontSize + FONT_SIZE_STEP))}
      />
    </>
  );
}
