import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  CenteredMessage,
  DividedCard,
  Illustration,
  ScreenLayout,
  TagRow,
  useAnnouncement,
} from '../../components';
import { useScaledWindowSize } from '../common/useScaledWindowSize';

const MAX_ILLUSTRATION_WIDTH = 300;
// The illustration shrinks by the amount that the window is short of a full-size layout.
const RESERVED_HEIGHT = 540;
const MIN_ILLUSTRATION_WIDTH = 110;

const TagSlot = ({ letter, tagId, isWaiting }) =>
  isWaiting ? (
    <TagRow letter={letter} state="waiting" />
  ) : (
    <DividedCard>
      <TagRow
        letter={letter}
        tagId={tagId}
        state={tagId ? 'read' : 'notScanned'}
      />
    </DividedCard>
  );

/** Reads Tag A and then Tag B. */
const ScanStep = ({ header, registration, scanner }) => {
  const { t } = useTranslation('registerBin');
  const { height } = useScaledWindowSize();
  const { tagA, tagB, nextLetter, refusedTag } = registration;
  const isScanning = scanner.status === 'scanning';
  const title = tagB
    ? t('scan.complete')
    : t('scan.title', { letter: nextLetter });
  const illustrationWidth = Math.min(
    MAX_ILLUSTRATION_WIDTH,
    height - RESERVED_HEIGHT,
  );
  const hasBanner = Boolean(refusedTag || scanner.problemMessage);
  const hasIllustration =
    !hasBanner && illustrationWidth >= MIN_ILLUSTRATION_WIDTH;
  useAnnouncement(title);

  return (
    <ScreenLayout
      header={header}
      footer={
        <ButtonRow>
          {tagA && (
            <Button
              variant="scanSoft"
              label={t('scan.rescan', { letter: tagB ? 'B' : 'A' })}
              onPress={registration.clearLastTag}
            />
          )}
          {tagB ? (
            <Button
              label={t('scan.next')}
              onPress={registration.goToNextStep}
            />
          ) : (
            <Button
              variant="scan"
              label={t('scan.action', { letter: nextLetter })}
              onPress={scanner.startScanning}
            />
          )}
        </ButtonRow>
      }
    >
      {refusedTag && (
        <Banner
          isAlert
          tone="danger"
          title={t('equal_tags.title')}
          message={t('equal_tags.message')}
        />
      )}
      {scanner.problemMessage && (
        <Banner isAlert tone="warning" title={scanner.problemMessage} />
      )}
      <Card style={styles.instructions}>
        <CenteredMessage
          graphic={
            hasIllustration && (
              <Illustration
                name={tagB ? 'binWithTags' : `scanTag${nextLetter}`}
                width={illustrationWidth}
              />
            )
          }
          title={title}
          message={
            !tagB && t(tagA ? 'scan.second_message' : 'scan.first_message')
          }
        />
      </Card>
      <TagSlot
        letter="A"
        tagId={tagA}
        isWaiting={isScanning && nextLetter === 'A'}
      />
      <TagSlot
        letter="B"
        tagId={tagB}
        isWaiting={isScanning && nextLetter === 'B'}
      />
    </ScreenLayout>
  );
};

export default ScanStep;

const styles = StyleSheet.create({
  instructions: { flexGrow: 1, justifyContent: 'center' },
});
