import { FlashList } from '@shopify/flash-list';
import { convertHexToLab } from '@woolgather/domain/color/distance';
import {
  listFittingYarns,
  meetsContrast,
  type Kit,
} from '@woolgather/domain/kals/kits';
import {
  CONTRAST_LABELS,
  getColorLetter,
  getColorPairKey,
  type KalContrast,
  type KalSupplies,
  type KalYarn,
} from '@woolgather/domain/kals/supplies';
import { getFreeYards } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useState, type ReactElement } from 'react';
import {
  formatColorLabel,
  formatColorPair,
} from '../../components/kals/supplyText';
import { getProductName, getYarnTitle } from '../../components/stash/stashText';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Section,
  Sheet,
  Tag,
  Text,
} from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { joinFacts, t } from '../../i18n';
import { KitSwatch } from './KitChoices';

interface KitYarnsProps {
  supplies: KalSupplies;
  stash: StashYarn[];
  kit: Kit<StashYarn>;
  isGrayscale: boolean;
  onChange: (kit: Kit<StashYarn>) => void;
}

function ContrastRow({
  contrast,
  kit,
}: {
  contrast: KalContrast;
  kit: Kit<StashYarn>;
}): ReactElement {
  const [first, second] = [
    kit[contrast.firstIndex]?.colorHex,
    kit[contrast.secondIndex]?.colorHex,
  ];
  const isMet =
    first && second
      ? meetsContrast(
          convertHexToLab(first),
          convertHexToLab(second),
          contrast.level,
        )
      : undefined;
  return (
    <ListRow
      title={formatColorPair(contrast)}
      subtitle={t(CONTRAST_LABELS[contrast.level])}
      accessory={
        isMet !== undefined &&
        (isMet ? (
          <Tag icon={CheckIcon} tone="good" label={t('As asked')} />
        ) : (
          <Tag icon={WarningIcon} tone="danger" label={t('Not as asked')} />
        ))
      }
    />
  );
}

/** The chosen kit, color by color. Each yarn can be swapped for another that is long enough. */
export function KitYarns({
  supplies,
  stash,
  kit,
  isGrayscale,
  onChange,
}: KitYarnsProps): ReactElement {
  const formatLength = useFormatLength();
  const [swapIndex, setSwapIndex] = useState<number>();

  function describeYarn(yarn: StashYarn, { yardsNeeded }: KalYarn): string {
    return joinFacts([
      getProductName(yarn),
      t('{{needed}} of your {{free}}', {
        needed: formatLength(yardsNeeded),
        free: formatLength(getFreeYards(yarn)),
      }),
    ]);
  }

  function swapYarn(replacement: StashYarn | null): void {
    onChange(
      kit.map((yarn, index) =>
        index === swapIndex ? replacement : yarn === replacement ? null : yarn,
      ),
    );
    setSwapIndex(undefined);
  }

  return (
    <>
      <Section title={t('Your kit')}>
        <ListGroup>
          {supplies.yarns.map((need, index) => {
            const yarn = kit[index];
            return (
              <ListRow
                key={index}
                leading={
                  <KitSwatch
                    yarn={yarn}
                    index={index}
                    isGrayscale={isGrayscale}
                  />
                }
                title={joinFacts([
                  getColorLetter(index),
                  yarn ? getYarnTitle(yarn) : t('To buy'),
                ])}
                subtitle={
                  yarn
                    ? describeYarn(yarn, need)
                    : joinFacts([
                        t(YARN_WEIGHT_LABELS[need.weight].name),
                        formatLength(need.yardsNeeded),
                      ])
                }
                onPress={() => setSwapIndex(index)}
              />
            );
          })}
        </ListGroup>
      </Section>
      {supplies.contrasts.length > 0 && (
        <Section title={t('Contrast')}>
          <ListGroup>
            {supplies.contrasts.map(contrast => (
              <ContrastRow
                key={getColorPairKey(contrast)}
                contrast={contrast}
                kit={kit}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {swapIndex !== undefined && (
        <Sheet
          visible
          fullHeight
          title={formatColorLabel(swapIndex)}
          onClose={() => setSwapIndex(undefined)}
          footer={
            <Button
              label={t('I’ll buy this one')}
              variant="secondary"
              onPress={() => swapYarn(null)}
            />
          }
        >
          <FlashList
            data={listFittingYarns(supplies.yarns[swapIndex], stash)}
            keyExtractor={yarn => yarn.id}
            ListHeaderComponent={
              <Text tone="soft" className="px-4 pb-2">
                {supplies.yarns[swapIndex].note}
              </Text>
            }
            ListEmptyComponent={
              <EmptyState
                icon={YarnIcon}
                title={t('None of your yarns has the weight and length')}
              />
            }
            renderItem={({ item: yarn }) => (
              <ListRow
                leading={
                  <KitSwatch
                    yarn={yarn}
                    index={swapIndex}
                    isGrayscale={isGrayscale}
                  />
                }
                title={getYarnTitle(yarn)}
                subtitle={describeYarn(yarn, supplies.yarns[swapIndex])}
                onPress={() => swapYarn(yarn)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
