import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  BinIdentity,
  BinSummary,
  Button,
  Card,
  DividedCard,
  Divider,
  LabeledValue,
  ScreenLayout,
  SectionHeading,
  SplitRow,
  TagRow,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

/** Blocks a registration whose last scanned tag is on another bin, and shows that bin. */
const DuplicateTagStep = ({ header, registration }) => {
  const { t } = useTranslation('registerBin');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { tagA, nextLetter, refusedTag, dismissRefusedTag } = registration;
  const bin = refusedTag.existingBin;

  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          variant="scan"
          label={t('duplicate.scan_again')}
          onPress={dismissRefusedTag}
        />
      }
    >
      <Banner
        isAlert
        tone="danger"
        title={t('duplicate.title')}
        message={t('duplicate.message')}
      />
      <DividedCard>
        {tagA && <TagRow letter="A" tagId={tagA} state="read" />}
        <TagRow letter={nextLetter} tagId={refusedTag.tagId} state="inUse" />
      </DividedCard>
      <SectionHeading title={t('duplicate.heading')} />
      <Card>
        <BinSummary status={bin.status}>
          <BinIdentity bin={bin} titleVariant="title" />
        </BinSummary>
        <Divider />
        <SplitRow>
          <LabeledValue
            label={t('duplicate.created_on', {
              date: formatDate(bin.createdAt),
            })}
            value={bin.createdByName}
          />
          <Button
            isCompact
            variant="soft"
            label={t('duplicate.view_bin')}
            onPress={() => navigation.navigate('BinDetail', { binId: bin.id })}
          />
        </SplitRow>
      </Card>
    </ScreenLayout>
  );
};

export default DuplicateTagStep;
