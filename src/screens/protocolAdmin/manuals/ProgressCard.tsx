import FileText from 'lucide-react-native/icons/file-text';

import {
  Card,
  IconSquare,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../../components';

interface Props {
  title: string;
  message: string;
  fraction: number;
}

export function ProgressCard({ title, message, fraction }: Props) {
  return (
    <Card>
      <Row>
        <IconSquare icon={FileText} />
        <Stack gap="none" isFlexible>
          <Text variant="row" isNumeric>
            {title}
          </Text>
          <Text variant="caption" tone="secondary" isNumeric>
            {message}
          </Text>
        </Stack>
      </Row>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
    </Card>
  );
}
