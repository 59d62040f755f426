import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BATCH_STATUS_APPEARANCE,
  Card,
  IconBadge,
  SplitRow,
  SYNC_APPEARANCE,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useThemedStyles } from '../../theme';

const EVENT_APPEARANCE = {
  created: { ...BATCH_STATUS_APPEARANCE.draft, textKey: 'event.created' },
  submitted: {
    ...BATCH_STATUS_APPEARANCE.submitted,
    textKey: 'event.submitted',
  },
  received: { ...SYNC_APPEARANCE.synced, textKey: 'event.received' },
  accepted: { ...BATCH_STATUS_APPEARANCE.accepted, textKey: 'event.accepted' },
  rejected: { ...BATCH_STATUS_APPEARANCE.rejected, textKey: 'event.rejected' },
  reopened: { icon: 'arrow-undo', tone: 'neutral', textKey: 'event.reopened' },
  binsReturned: {
    icon: 'cube',
    tone: 'success',
    textKey: 'event.bins_returned',
  },
};

const TimelineEvent = ({ event, isLast }) => {
  const { t } = useTranslation('batches');
  const { formatDateTime } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const { icon, tone, textKey } = EVENT_APPEARANCE[event.type];

  return (
    <View accessible style={styles.event}>
      <View style={styles.track}>
        <IconBadge icon={icon} tone={tone} size={36} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.details, !isLast && styles.spacedDetails]}>
        <SplitRow>
          <AppText variant="bodyStrong">{t(`${textKey}.title`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(event.occurredAt)}
          </AppText>
        </SplitRow>
        <AppText variant="bodySecondary" color="textSecondary">
          {t(`${textKey}.message`, { name: event.actorName })}
        </AppText>
      </View>
    </View>
  );
};

/** A batch's status history, oldest first. */
const Timeline = ({ events }) => {
  const { t } = useTranslation('batches');

  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t('timeline')}
      </AppText>
      <View>
        {events.map((event, index) => (
          <TimelineEvent
            key={index}
            event={event}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
    </Card>
  );
};

export default Timeline;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    event: { flexDirection: 'row', gap: spacing.md },
    track: { alignItems: 'center' },
    connector: { flex: 1, width: 2, backgroundColor: colors.border },
    details: { flex: 1 },
    spacedDetails: { paddingBottom: 14 },
  });
