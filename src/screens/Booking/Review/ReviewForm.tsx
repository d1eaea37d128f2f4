import { useState } from 'react';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createId } from '../../../api/createId';
import { getErrorCode, setFieldErrors } from '../../../api/errors';
import { useCreateReviewMutation, useGetBookingOptionsQuery } from '../../../api/generated';
import type { Booking, BookingCarer, ReviewTag } from '../../../api/generated';
import {
  Avatar,
  Button,
  Card,
  ChipGroup,
  ErrorNotice,
  FormTextField,
  Screen,
  StarInput,
  Text,
  useToast,
} from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { spacing } from '../../../theme';
import { useBookingText } from '../useBookingText';

/** Indexed by the number of stars. */
const STAR_LABEL_KEYS = ['none', 'poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

interface ReviewValues {
  stars: number;
  tags: ReviewTag[];
  text: string;
}

interface ReviewFormProps {
  booking: Booking;
  carer: BookingCarer;
  onDone: () => void;
}

export function ReviewForm({ booking, carer, onDone }: ReviewFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const getErrorMessage = useErrorMessage();
  const { formatSchedule } = useBookingText();
  const tagOptions = useCodeOptions('reviewTag');
  const { currentData: options } = useGetBookingOptionsQuery({});
  const [createReview, request] = useCreateReviewMutation();
  const [id] = useState(createId);
  const form = useForm<ReviewValues>({ defaultValues: { stars: 0, tags: [], text: '' } });
  const stars = useWatch({ control: form.control, name: 'stars' });
  const { dialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  const submitReview = form.handleSubmit(async values => {
    const newReview = { ...values, id, text: values.text.trim() || undefined };
    const { error } = await createReview({ bookingId: booking.id, newReview });
    if (!error) {
      showSuccess(t('booking.review.sent'));
      allowLeaving();
      onDone();
    } else if (getErrorCode(error) === 'review_exists') {
      // The refetched booking replaces this form, so a notice here would disappear.
      showError(getErrorMessage(error));
    } else {
      setFieldErrors(error, form);
    }
  });

  return (
    <Screen
      title={t('booking.review.title')}
      subtitle={formatSchedule(booking)}
      footer={
        <>
          <ErrorNotice error={request.error} />
          <Button
            label={t('booking.review.submit')}
            requiresConnection
            isLoading={request.isLoading}
            disabledReason={stars === 0 ? t('booking.review.chooseStars') : undefined}
            onPress={submitReview}
          />
        </>
      }
    >
      <Card style={styles.rating}>
        <Avatar name={carer.name} photoFileId={carer.photoFileId} size={80} />
        <Text variant="section" role="heading" align="center">
          {t('booking.review.question', { name: carer.name })}
        </Text>
        <StarInput
          label={t('booking.review.stars')}
          value={stars}
          onChange={value => form.setValue('stars', value, { shouldDirty: true })}
        />
        <Text weight="medium" color={stars === 0 ? 'secondary' : 'primary'} align="center">
          {t(`booking.review.starLabels.${STAR_LABEL_KEYS[stars] ?? 'none'}`)}
        </Text>
      </Card>
      <Controller
        control={form.control}
        name="tags"
        render={({ field }) => (
          <ChipGroup
            isMultiple
            isOptional
            label={t('booking.review.tags')}
            options={tagOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('booking.review.text')}
        hint={t('booking.review.textHint')}
        isOptional
        multiline
        maxCharacterCount={options?.reviewMaxCharacters}
      />
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: 'center', gap: spacing.sm },
});
