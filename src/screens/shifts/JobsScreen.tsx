import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Header,
  RecordRow,
  Screen,
  ScrollBody,
  Stack,
  Text,
} from '../../components';
import { useJobs } from '../../hooks/useJobs';
import { JobDot } from './JobDot';

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobs } = useJobs();
  return (
    <Screen header={<Header title={t('shifts.jobs.title')} />}>
      <ScrollBody>
        <Stack gap="sm">
          {jobs.map((job) => (
            <RecordRow
              key={String(job.id)}
              title={job.name}
              subtitle={t('shifts.jobs.summary', {
                payPeriod: t(
                  job.payPeriodWeeks === 1
                    ? 'shifts.settings.weekly'
                    : 'shifts.settings.biweekly',
                ),
                hours: job.otThresholdHours,
              })}
              leading={<JobDot color={job.color} size={14} />}
              onPress={() =>
                navigation.navigate('PaySettings', { jobId: job.id })
              }
            />
          ))}
        </Stack>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('shifts.jobs.add')}
          onPress={() => navigation.navigate('NewJob')}
        />
        <Text variant="caption" tone="secondary" isCentered>
          {t('shifts.jobs.addHint')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
