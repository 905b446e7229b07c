import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Rings } from '@/components/art/Rings';
import { GAP } from '@/constants/layout';

import { type ControlProps, Field } from './Field';
import { Grid } from './layout';
import { Caption } from './Text';
import { Touchable } from './Touchable';

interface RatingFieldProps extends ControlProps<number | null> {
  /** Starts each option's accessible name, as in `Mood 4 of 5, good`. Defaults to `label`. */
  name?: string;
  /** One label per rating, lowest first. */
  ratingLabels: readonly string[];
}

export function RatingField({
  label,
  name = label,
  ratingLabels,
  value,
  error,
  onChange,
}: RatingFieldProps): ReactElement {
  const ratingCount = ratingLabels.length;
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <Grid columnCount={ratingCount}>
          {ratingLabels.map((ratingLabel, index) => {
            const rating = index + 1;
            const isChecked = rating === value;
            return (
              <Touchable
                key={rating}
                role="radio"
                aria-label={`${name} ${rating} of ${ratingCount}, ${ratingLabel.toLowerCase()}`}
                aria-checked={isChecked}
                isSelected={isChecked}
                style={styles.option}
                onPress={() => onChange(rating)}
              >
                <Rings ringCount={ratingCount} activeCount={rating} />
                <Caption isStrong={isChecked} color={isChecked ? 'text' : 'secondaryText'}>
                  {ratingLabel}
                </Caption>
              </Touchable>
            );
          })}
        </Grid>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: GAP },
});
