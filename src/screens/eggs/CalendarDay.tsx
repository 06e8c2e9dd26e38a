import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { AppText, type ColorName } from '../../components/common/AppText';
import { EggShape } from '../../components/illustrations/EggShape';
import { formatFullDate, type LocalDate } from '../../domain/dates';
import { DAILY_EGG_LIMIT } from '../../domain/eggs';
import { formatCount } from '../../domain/numbers';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme';

interface CalendarDayProps {
  date: LocalDate;
  eggCount: number;
  hasFlag: boolean;
  isToday: boolean;
  disabled: boolean;
  onPress(date: LocalDate, eggCount: number): void;
}

export const CalendarDay = memo(function CalendarDay({
  date,
  eggCount,
  hasFlag,
  isToday,
  disabled,
  onPress,
}: CalendarDayProps) {
  const isOverLimit = eggCount > DAILY_EGG_LIMIT;
  const description = [
    formatCount(eggCount, 'egg'),
    hasFlag && 'something unusual',
    isOverLimit && 'needs correcting',
  ]
    .filter(Boolean)
    .join(', ');
  const fill = isOverLimit ? colors.overdueSurface : colors.primary;
  return (
    <Touchable
      aria-label={`${formatFullDate(date)}: ${description}`}
      disabled={disabled}
      onPress={() => onPress(date, eggCount)}
      style={styles.cell}
    >
      {(eggCount > 0 || isToday) && (
        <View style={styles.egg}>
          <EggShape
            size={43}
            color={eggCount > 0 ? fill : 'none'}
            outlineColor={isToday ? colors.heading : undefined}
          />
          {hasFlag && <View style={styles.flag} />}
          {eggCount > 1 && (
            <View
              style={[styles.countBadge, isOverLimit && styles.overLimitBadge]}
            >
              <AppText
                variant="tag"
                color="onDark"
                allowFontScaling={false}
                style={styles.count}
              >
                {eggCount}
              </AppText>
            </View>
          )}
        </View>
      )}
      <AppText
        variant={eggCount > 0 ? 'label' : 'body'}
        color={getNumberColor(eggCount, disabled)}
        isCompact
        style={styles.number}
      >
        {Number(date.slice(-2))}
      </AppText>
    </Touchable>
  );
});

function getNumberColor(eggCount: number, disabled: boolean): ColorName {
  if (eggCount > 0) {
    return 'heading';
  }
  return disabled ? 'border' : 'textSecondary';
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE + 2,
  },
  egg: { position: 'absolute' },
  number: { paddingTop: 4 },
  flag: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 12,
    height: 12,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.heading,
  },
  countBadge: {
    position: 'absolute',
    top: -2,
    right: -5,
    alignItems: 'center',
    minWidth: 18,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.heading,
  },
  overLimitBadge: { backgroundColor: colors.overdue },
  count: { fontSize: 11, lineHeight: 15 },
});
