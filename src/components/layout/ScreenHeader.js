import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import IconButton from '../buttons/IconButton';
import HeaderSurface from './HeaderSurface';
import SplitRow from './SplitRow';

/**
 * The title bar of a screen, with `children` below it. `left` and `right` hold
 * fixed-size elements; `chip` wraps below a title that leaves it no room.
 */
const ScreenHeader = ({
  title,
  titleVariant = 'title',
  subtitle,
  subtitleIcon,
  onBack,
  left,
  chip,
  right,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <HeaderSurface>
      <View style={styles.content}>
        <View style={styles.bar}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              label={t('action.go_back')}
              onPress={onBack}
            />
          )}
          {left}
          <SplitRow style={styles.titleRow}>
            <View>
              <AppText role="heading" variant={titleVariant} color="onHeader">
                {title}
              </AppText>
              {subtitle ? (
                <View style={styles.subtitle}>
                  {subtitleIcon && (
                    <Icon name={subtitleIcon} size={14} color="onHeaderMuted" />
                  )}
                  <AppText variant="caption" color="onHeaderMuted">
                    {subtitle}
                  </AppText>
                </View>
              ) : null}
            </View>
            {chip}
          </SplitRow>
          {right}
        </View>
        {children}
      </View>
    </HeaderSurface>
  );
};

export default ScreenHeader;

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    padding: spacing.screenGutter,
    paddingTop: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.iconButton,
  },
  titleRow: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
