import { useNavigation } from '@react-navigation/native';
import type { KalDraw } from '@woolgather/domain/kals/records';
import { isDrawOpen } from '@woolgather/domain/kals/schedule';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { useState, type ReactElement } from 'react';
import {
  Avatar,
  IconTile,
  ListGroup,
  ListRow,
  Section,
} from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t, tPlural } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { DrawSheet } from './DrawSheet';
import { useKalPermissions, type JoinedKal } from './kalPermissions';

/** The finish-by date and every draw. Renders nothing in a KAL with neither, unless its host can draw. */
export function PrizesSection({
  kal,
}: {
  kal: JoinedKal;
}): ReactElement | null {
  const navigation = useNavigation();
  const viewerId = useViewer().id;
  const { isHost } = useKalPermissions(kal);
  const [isDrawing, setIsDrawing] = useState(false);
  const { draws, finishByDate } = kal;
  const canDraw =
    isHost &&
    isDrawOpen(kal) &&
    !kal.hidden &&
    kal.finisherCount > Number(kal.membership.completedAt !== null);

  function formatWinner({ winner, prize }: KalDraw): string {
    return winner?.id === viewerId
      ? t('You won {{prize}}', { prize })
      : t('{{username}} won {{prize}}', {
          username: winner?.username ?? t('A maker'),
          prize,
        });
  }

  if (!finishByDate && draws.length === 0 && !canDraw) {
    return null;
  }
  return (
    <Section title={t('Prizes')}>
      <ListGroup>
        {finishByDate !== null && (
          <ListRow
            leading={<IconTile icon={GiftIcon} />}
            title={
              isDrawOpen(kal)
                ? t('Entries have closed')
                : t('Finish by {{date}} to enter', {
                    date: formatDate(finishByDate),
                  })
            }
            subtitle={t(
              'Woolgather draws the winners, and lists every draw here.',
            )}
          />
        )}
        {draws.map(draw => {
          const { winner } = draw;
          return (
            <ListRow
              key={draw.id}
              leading={
                winner ? (
                  <Avatar user={winner} size={40} />
                ) : (
                  <IconTile icon={TrophyIcon} />
                )
              }
              title={formatWinner(draw)}
              subtitle={tPlural(
                draw.entrantCount,
                'Drawn on {{date}} from {{count}} finisher',
                'Drawn on {{date}} from {{count}} finishers',
                {
                  date: formatDate(draw.createdAt),
                },
              )}
              onPress={
                winner
                  ? () =>
                      navigation.navigate('Profile', {
                        username: winner.username,
                      })
                  : undefined
              }
            />
          );
        })}
        {canDraw && (
          <ListRow
            leading={<IconTile icon={TicketIcon} />}
            title={t('Draw a prize')}
            onPress={() => setIsDrawing(true)}
          />
        )}
      </ListGroup>
      {isDrawing && (
        <DrawSheet kalId={kal.id} onClose={() => setIsDrawing(false)} />
      )}
    </Section>
  );
}
