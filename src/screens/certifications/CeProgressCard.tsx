import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Divider,
  Icon,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../components';
import { spacing } from '../../constants/metrics';
import {
  type CeProgress,
  type RequirementProgress,
  roundHours,
  sumHours,
} from '../../domain/certifications/progress';
import { i18n } from '../../localization/i18n';

export function formatCountedHours(counted: number, required: number): string {
  return i18n.t('certifications.progress.counted', { counted, required });
}

interface RequirementRowProps {
  requirement: RequirementProgress;
}

function RequirementRow({ requirement }: RequirementRowProps) {
  const { category, countedHours, hours } = requirement;
  const isTopic = !requirement.isFlexible;
  const isComplete = countedHours >= hours;
  const hoursText = formatCountedHours(countedHours, hours);
  return (
    <Stack gap="xs" style={isTopic && styles.topic}>
      <Row gap="xs">
        <Text variant={isTopic ? 'body' : 'bodyStrong'} style={styles.name}>
          {category}
        </Text>
        {isComplete && <Icon icon={Check} size={16} tone="success" />}
        <Text
          variant="label"
          tone={isComplete ? 'success' : 'secondary'}
          isNumeric>
          {hoursText}
        </Text>
      </Row>
      <ProgressBar
        fraction={isComplete ? 1 : countedHours / hours}
        tone={isComplete ? 'success' : 'accentFill'}
        accessibilityLabel={`${category}, ${hoursText}`}
      />
    </Stack>
  );
}

function RequirementList({ requirements }: Pick<CeProgress, 'requirements'>) {
  const { t } = useTranslation();
  const topics = requirements.filter((item) => !item.isFlexible);
  const nationalHours = topics.map((topic) => ({ hours: topic.countedHours }));
  return (
    <>
      <Divider />
      <Row>
        <Text variant="bodyStrong" style={styles.name}>
          {t('certifications.progress.national')}
        </Text>
        <Text variant="label" tone="secondary" isNumeric>
          {formatCountedHours(sumHours(nationalHours), sumHours(topics))}
        </Text>
      </Row>
      {requirements.map((requirement) => (
        <RequirementRow key={requirement.category} requirement={requirement} />
      ))}
    </>
  );
}

export function CeProgressCard({ progress }: { progress: CeProgress }) {
  const { t } = useTranslation();
  const { loggedHours, countedHours, requiredHours, requirements } = progress;
  const isComplete = countedHours >= requiredHours;
  const surplusHours = roundHours(loggedHours - countedHours);
  const hoursText = formatCountedHours(countedHours, requiredHours);
  return (
    <Card>
      <View>
        <Text variant="overline" tone="secondary" role="heading">
          {t('certifications.progress.title')}
        </Text>
        <Row isWrapping gap="xs" style={styles.total}>
          <Text variant="title" isNumeric>
            {hoursText}
          </Text>
          {isComplete ? (
            <Badge
              tone="success"
              icon={Check}
              label={t('certifications.progress.complete')}
            />
          ) : (
            <Badge
              label={t('certifications.progress.remaining', {
                hours: roundHours(requiredHours - countedHours),
              })}
            />
          )}
        </Row>
      </View>
      <ProgressBar
        fraction={countedHours / requiredHours}
        tone={isComplete ? 'success' : 'accentFill'}
        accessibilityLabel={hoursText}
      />
      {surplusHours > 0 && !isComplete && (
        <Text variant="caption" tone="secondary">
          {t('certifications.progress.surplus', { hours: surplusHours })}
        </Text>
      )}
      {requirements.length > 0 && (
        <RequirementList requirements={requirements} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { justifyContent: 'space-between', marginTop: 2 },
  topic: { marginLeft: spacing.md },
  name: { flex: 1 },
});
