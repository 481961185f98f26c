import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup, Section, Text } from '../../components/ui';
import { t } from '../../i18n';

// Not translated: the import reads these English headers.
const EXAMPLE_ROWS = [
  ['Color', 'Weight', 'Yards per skein', 'Skeins'],
  ['Navy', 'DK', '120', '6'],
  ['Mustard', '4 ply', '420', '1.5'],
];

export function ExampleSheet(): ReactElement {
  return (
    <Section title={t('A sheet can be this simple')}>
      <ListGroup>
        {EXAMPLE_ROWS.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            className={`flex-row gap-2 px-3 py-2 ${rowIndex === 0 ? 'bg-well' : ''}`}
          >
            {cells.map((text, columnIndex) => (
              <Text
                key={columnIndex}
                variant="caption"
                weight={rowIndex === 0 ? 'semibold' : 'regular'}
                maxFontSizeMultiplier={1.2}
                className={columnIndex === 2 ? 'flex-[1.6]' : 'flex-1'}
              >
                {text}
              </Text>
            ))}
          </View>
        ))}
      </ListGroup>
      <Text variant="caption" tone="soft">
        {t(
          'We also read brand, yarn name, fiber, dye lot, grams, location, price, shop, purchase date and notes.',
        )}
      </Text>
    </Section>
  );
}
