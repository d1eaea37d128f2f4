import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Job, JobReports } from '../../../api/generated';
import {
  Button,
  Card,
  DateField,
  FormTextField,
  SelectField,
  TimeField,
} from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import type { ReportFormValues } from '../../../store/reportDraftsSlice';
import { addDays } from '../../../utils/thaiTime';
import { MAX_REPORT_CHARACTERS } from '../limits';
import { AppointmentCardField } from './AppointmentCardField';

interface HospitalFieldsProps {
  control: Control<ReportFormValues>;
  job: Job;
  reports: JobReports;
}

export function HospitalFields({ control, job, reports }: HospitalFieldsProps): ReactElement {
  const { t } = useTranslation();
  const departmentOptions = useCodeOptions('department');
  const date = useController({ control, name: 'nextAppointment.date' });
  const time = useController({ control, name: 'nextAppointment.time' }).field;
  const department = useController({ control, name: 'nextAppointment.department' }).field;

  return (
    <Card title={t('report.hospital')}>
      {reports.canRecordHealth && (
        <>
          <FormTextField
            control={control}
            name="doctorInstructions"
            label={t('report.doctorInstructions')}
            multiline
            maxCharacterCount={MAX_REPORT_CHARACTERS}
          />
          <AppointmentCardField bookingId={job.id} fileId={reports.appointmentCardFileId} />
        </>
      )}
      <DateField
        label={t('report.form.date')}
        minDate={addDays(job.date, 1)}
        value={date.field.value}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      {date.field.value && (
        <>
          <TimeField label={t('report.form.time')} value={time.value} onChange={time.onChange} />
          <SelectField
            label={t('report.form.department')}
            options={departmentOptions}
            value={department.value}
            onChange={department.onChange}
          />
          <Button
            label={t('report.form.removeAppointment')}
            icon="x"
            variant="text"
            onPress={() => date.field.onChange(null)}
          />
        </>
      )}
    </Card>
  );
}
