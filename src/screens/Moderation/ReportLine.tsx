import type { ReportGroup } from '@woolgather/domain/moderation/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REPORT_REASON_LABELS } from '../../components/safety/reportLabels';
import { Text } from '../../components/ui';
import { joinFacts, t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';

interface ReportLineProps {
  report: ReportGroup['reports'][number];
  ownerUsername: string | undefined;
}

export function ReportLine({
  report,
  ownerUsername,
}: ReportLineProps): ReactElement {
  const { reason, note, reporter, matchedTerm, messages, createdAt } = report;
  const reporterName = matchedTerm
    ? t('Word filter')
    : (reporter?.username ?? t('Former member'));
  return (
    <View className="gap-1.5">
      <View accessible>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="label" weight="medium" className="shrink">
            {matchedTerm
              ? t('Matches “{{term}}”', { term: matchedTerm })
              : t(REPORT_REASON_LABELS[reason])}
          </Text>
          <Text variant="caption" tone="soft" className="shrink">
            {joinFacts([reporterName, formatRelativeTime(createdAt)])}
          </Text>
        </View>
        {note ? (
          <Text variant="caption" tone="soft">
            {t('“{{note}}”', { note })}
          </Text>
        ) : null}
      </View>
      {messages.length > 0 && (
        <View className="gap-2 border-l-2 border-edge pl-3">
          {messages.map((message, index) => (
            <View key={index} accessible>
              <Text variant="micro" tone="soft">
                {joinFacts([
                  message.fromReporter ? reporterName : ownerUsername,
                  formatRelativeTime(message.createdAt),
                ])}
              </Text>
              <Text variant="label">{message.body || t('(a photo)')}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
