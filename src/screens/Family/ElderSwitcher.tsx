import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Avatar, IconButton, Row, Text, Touchable } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSelectedElder } from '../../hooks/useSelectedElder';
import { useServices } from '../../services';
import { colors, radii, shadows, spacing } from '../../theme';
import { getShortName } from '../../utils/shortName';

const MAX_CHIP_WIDTH = 240;

interface ElderSwitcherProps {
  hasAddButton?: boolean;
}

/** A relative's choice of elder. It renders nothing for an elder account. */
export function ElderSwitcher({ hasAddButton = false }: ElderSwitcherProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { haptics } = useServices();
  const { elder: selectedElder, elders, selectElder } = useSelectedElder();
  const scrollRef = useRef<ScrollView>(null);

  if (role !== 'relative' || elders.length === 0) {
    return null;
  }
  const names = elders.map(({ name }) => name);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <Row gap="sm" role="radiogroup" aria-label={t('home.chooseElder')}>
        {elders.map(({ id, name }) => {
          const isSelected = id === selectedElder?.id;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onLayout={({ nativeEvent: { layout } }) => {
                if (isSelected) {
                  const x = Math.max(0, layout.x - MAX_CHIP_WIDTH / 2);
                  scrollRef.current?.scrollTo({ x, animated: false });
                }
              }}
              onPress={() => {
                haptics.notifySelection();
                selectElder(id);
              }}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              <Avatar name={name} size={34} tone={isSelected ? 'solid' : undefined} />
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                style={styles.name}
              >
                {getShortName(name, names)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {hasAddButton && (
        <IconButton
          icon="plus"
          label={t('home.addElder')}
          onPress={() => navigation.navigate('AddElder')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the chips scroll to the screen's edges and keep their shadows.
  scroll: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.sm },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  chip: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    maxWidth: MAX_CHIP_WIDTH,
    paddingLeft: 5,
    paddingRight: spacing.lg,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  name: { flexShrink: 1 },
});
